import { toLocalDate } from "@/lib/dates";
import { learnerData$, settings$ } from "@/lib/storage/learner-data";
import type { Settings, StudyDay } from "@/lib/storage/schema";
import { addStudyTime, splitAtMidnight } from "./study-time";

export function getStudyDay(date: string): StudyDay {
  return (
    learnerData$.days[date].get() ?? {
      date,
      seconds: 0,
      goalMinutes: settings$.goalMinutes.get(),
      goalMet: false,
    }
  );
}

/** Stores a study period that ended at `endTime`. Returns true if it completed a day's goal. */
export function recordStudyTime(endTime: number, durationMs: number): boolean {
  let hasCompletedGoal = false;
  for (const part of splitAtMidnight(endTime, durationMs)) {
    const day = getStudyDay(part.date);
    const updatedDay = addStudyTime(day, part.durationMs);
    hasCompletedGoal ||= updatedDay.goalMet && !day.goalMet;
    learnerData$.days[part.date].set(updatedDay);
  }
  return hasCompletedGoal;
}

/** Today is stored first, so that it keeps the goal it began with. */
export function changeGoal(goalMinutes: Settings["goalMinutes"]): void {
  const today = toLocalDate(Date.now());
  learnerData$.days[today].set(getStudyDay(today));
  settings$.goalMinutes.set(goalMinutes);
}
