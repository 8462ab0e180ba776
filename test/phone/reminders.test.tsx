import * as Notifications from "expo-notifications";
import { isReminderDenied$, syncReminders } from "@/lib/features/habit/reminders";
import { notificationReminders } from "@/lib/platform/notifications";
import { replaceLearnerData, settings$ } from "@/lib/storage/learner-data";
import km from "@/locales/km.json";
import { buildLearnerData } from "../support/builders";

const mockSystem = { granted: true, scheduled: [] as Notifications.NotificationRequestInput[] };

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  getPermissionsAsync: () => Promise.resolve({ granted: mockSystem.granted }),
  setNotificationHandler: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: () => Promise.resolve((mockSystem.scheduled = [])),
  scheduleNotificationAsync: (request: never) =>
    Promise.resolve(mockSystem.scheduled.push(request)),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  Object.assign(mockSystem, { granted: true, scheduled: [] });
  replaceLearnerData(buildLearnerData({ settings: { reminderOn: true, interfaceLang: "km" } }));
});

test("the first reminder is dated today, in the interface language", async () => {
  await syncReminders(notificationReminders);
  expect(mockSystem.scheduled[0]).toMatchObject({
    content: { title: km.reminder.notificationTitle },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(2027, 0, 8, 20),
    },
  });
});

test("overlapping rebuilds schedule no duplicates", async () => {
  await Promise.all([syncReminders(notificationReminders), syncReminders(notificationReminders)]);
  expect(mockSystem.scheduled).toHaveLength(60);
});

test("reminders that the system dropped are rebuilt", async () => {
  await syncReminders(notificationReminders);
  mockSystem.scheduled = [];
  await syncReminders(notificationReminders);
  expect(mockSystem.scheduled).toHaveLength(60);
});

test("a withdrawn permission turns the reminder off with an explanation", async () => {
  mockSystem.granted = false;
  await syncReminders(notificationReminders);
  expect({ isOn: settings$.reminderOn.peek(), isExplained: isReminderDenied$.peek() }).toEqual({
    isOn: false,
    isExplained: true,
  });
});
