import type { LearnerData } from "@/lib/storage/schema";

type StudyDays = LearnerData["days"];

const DAY_MS = 86_400_000;

/** Calendar arithmetic in UTC, so that the result does not depend on the device's time zone. */
function getPreviousDate(date: string): string {
  return new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10);
}

/** Counts back from today if its goal is met, else from yesterday. */
export function computeStreak(days: StudyDays, today: string): number {
  let date = days[today]?.goalMet ? today : getPreviousDate(today);
  let streak = 0;
  while (days[date]?.goalMet) {
    streak++;
    date = getPreviousDate(date);
  }
  return streak;
}

export function computeBestStreak(days: StudyDays): number {
  const streakByDate = new Map<string, number>();
  let bestStreak = 0;
  for (const date of Object.keys(days).sort()) {
    const streak = days[date].goalMet ? (streakByDate.get(getPreviousDate(date)) ?? 0) + 1 : 0;
    streakByDate.set(date, streak);
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}
