import { startOfDay } from "date-fns/startOfDay";
import { toLocalDate } from "@/lib/dates";
import type { StudyDay } from "@/lib/storage/schema";

export type DatedDuration = { date: string; durationMs: number };

/** Splits a duration of less than a day that ended at `endTime` across local midnight. */
export function splitAtMidnight(endTime: number, durationMs: number): DatedDuration[] {
  const midnight = startOfDay(endTime).getTime();
  const afterMidnightMs = Math.min(durationMs, endTime - midnight);
  return [
    { date: toLocalDate(midnight - 1), durationMs: durationMs - afterMidnightMs },
    { date: toLocalDate(endTime), durationMs: afterMidnightMs },
  ].filter((part) => part.durationMs > 0);
}

export function addStudyTime(day: StudyDay, durationMs: number): StudyDay {
  const seconds = Math.round(day.seconds * 1000 + durationMs) / 1000;
  return { ...day, seconds, goalMet: day.goalMet || seconds >= day.goalMinutes * 60 };
}

export function toWholeMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}
