import type { Day } from "date-fns";
import { addDays } from "date-fns/addDays";
import { startOfWeek } from "date-fns/startOfWeek";
import { createRange, sumValues } from "@/lib/collections";
import { toLocalDate } from "@/lib/dates";
import type { LearnerData, ReviewCard } from "@/lib/storage/schema";
import { toWholeMinutes } from "../habit/study-time";
import { selectDueCards } from "../review/scheduler";

export type WeekOptions = { weekStartsOn: Day };
export type DatedValue = { day: Date; value: number };

export const DAYS_PER_WEEK = 7;
const CHARTED_WEEK_COUNT = 6;

/** Returns the minutes of each recent week, oldest first, dated by the week's first day. */
export function computeWeeklyMinutes(
  days: LearnerData["days"],
  today: Date,
  weekOptions: WeekOptions,
): DatedValue[] {
  return createRange(CHARTED_WEEK_COUNT).map((index) => {
    const day = addDays(
      startOfWeek(today, weekOptions),
      (index + 1 - CHARTED_WEEK_COUNT) * DAYS_PER_WEEK,
    );
    const seconds = createRange(DAYS_PER_WEEK).map(
      (offset) => days[toLocalDate(addDays(day, offset))]?.seconds ?? 0,
    );
    return { day, value: toWholeMinutes(sumValues(seconds)) };
  });
}

/** Returns the number of cards due on each of the next seven days. Today includes overdue cards. */
export function computeReviewForecast(cards: ReviewCard[], today: Date): DatedValue[] {
  const days = createRange(DAYS_PER_WEEK).map((offset) => addDays(today, offset));
  const cumulativeCounts = days.map((day) => selectDueCards(cards, day).length);
  return days.map((day, index) => ({
    day,
    value: cumulativeCounts[index] - (cumulativeCounts[index - 1] ?? 0),
  }));
}
