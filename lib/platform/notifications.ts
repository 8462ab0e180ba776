import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { ReminderScheduler } from "./types";

const CHANNEL_ID = "daily-reminder";

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android can block a single channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export const notificationReminders: ReminderScheduler = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted && !(await isChannelBlocked());
  },

  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only once a channel exists.
    await createChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).granted && !(await isChannelBlocked());
  },

  async replaceReminders(dates, { title, body, channelName }) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (dates.length > 0) await createChannel(channelName);
    for (const date of dates) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    }
  },
};
