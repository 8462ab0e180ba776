import { showToast } from "@/lib/components/toast";
import type { ReminderScheduler } from "@/lib/platform/types";

// A longer delay overflows `setTimeout`, which then fires at once.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

let timers: ReturnType<typeof setTimeout>[] = [];

function checkPermission(): Promise<boolean> {
  return Promise.resolve(localStorage.getItem("notificationPermission") !== "denied");
}

/** Shows reminders as toasts. Setting `localStorage.notificationPermission` to "denied" refuses them. */
export const browserReminders: ReminderScheduler = {
  hasPermission: checkPermission,
  requestPermission: checkPermission,
  replaceReminders(dates, { title }) {
    timers.forEach((timer) => clearTimeout(timer));
    timers = dates
      .map((date) => date.getTime() - Date.now())
      .filter((delayMs) => delayMs <= MAX_TIMEOUT_MS)
      .map((delayMs) => setTimeout(() => showToast(title), delayMs));
    return Promise.resolve();
  },
};
