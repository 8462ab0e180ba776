import { addDays } from "date-fns/addDays";
import { createRange } from "@/lib/collections";
import { setTimeOfDay, toLocalDate } from "@/lib/dates";
import type { LearnerData } from "@/lib/storage/schema";

// A repeating trigger cannot skip a day, so each is scheduled separately. iOS keeps at most 64.
const SCHEDULED_DAY_COUNT = 60;

/** Lists the future reminder times, without the days whose goal is already met. */
export function listReminderDates(now: number, time: string, days: LearnerData["days"]): Date[] {
  return createRange(SCHEDULED_DAY_COUNT)
    .map((offset) => setTimeOfDay(addDays(now, offset), time))
    .filter((date) => date.getTime() > now && !days[toLocalDate(date)]?.goalMet);
}
