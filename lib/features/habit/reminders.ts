import { observable } from "@legendapp/state";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log";
import type { ReminderContent, ReminderScheduler } from "@/lib/platform/types";
import { learnerData$, settings$ } from "@/lib/storage/learner-data";
import { listReminderDates } from "./reminder-dates";

/** True until the learner has seen why the reminder was turned off. */
export const isReminderDenied$ = observable(false);

let pendingSync = Promise.resolve();

function getReminderContent(): ReminderContent {
  const t = i18n.getFixedT(settings$.interfaceLang.peek());
  return {
    title: t("reminder.notificationTitle"),
    body: t("reminder.notificationBody"),
    channelName: t("reminder.title"),
  };
}

function applyPermission(isGranted: boolean): void {
  settings$.reminderOn.set(isGranted);
  isReminderDenied$.set(!isGranted);
}

export async function enableReminder(scheduler: ReminderScheduler): Promise<void> {
  applyPermission(await scheduler.requestPermission(getReminderContent().channelName));
}

async function rebuildReminders(scheduler: ReminderScheduler): Promise<void> {
  if (settings$.reminderOn.peek() && !(await scheduler.hasPermission())) applyPermission(false);
  const { reminderOn, reminderTime } = settings$.peek();
  const dates = reminderOn
    ? listReminderDates(Date.now(), reminderTime, learnerData$.days.peek())
    : [];
  await scheduler.replaceReminders(dates, getReminderContent());
}

/** Rebuilds are serialized, because two that interleave would schedule duplicates. */
export function syncReminders(scheduler: ReminderScheduler): Promise<void> {
  pendingSync = pendingSync
    .then(() => rebuildReminders(scheduler))
    .catch((error: unknown) => logError("Failed to schedule reminders", error));
  return pendingSync;
}
