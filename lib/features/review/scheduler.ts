import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import { MAX_INTERVAL_DAYS, MIN_EASE, type ReviewCard } from "@/lib/storage/schema";

export const GRADES = ["again", "good", "easy"] as const;
export type Grade = (typeof GRADES)[number];

export const NEW_CARD_SCHEDULE = { intervalDays: 0, ease: 2.5, reps: 0, lapses: 0 };

// Ease is computed in integer hundredths, so that halves round up and no error accumulates.
const EASE_CHANGE_HUNDREDTHS: Record<Grade, number> = { again: -20, good: 0, easy: 15 };
const EASY_BONUS_TENTHS = 13;

function getEaseHundredths(card: ReviewCard): number {
  return Math.round(card.ease * 100);
}

export function computeNextInterval(card: ReviewCard, grade: Grade): number {
  const hundredthsOfDays = card.intervalDays * getEaseHundredths(card);
  const intervals: Record<Grade, number> = {
    again: 1,
    good: Math.max(1, Math.round(hundredthsOfDays / 100)),
    easy: Math.round((hundredthsOfDays * EASY_BONUS_TENTHS) / 1000) + 1,
  };
  return Math.min(intervals[grade], MAX_INTERVAL_DAYS);
}

/** Simplified SM-2. */
export function gradeCard(card: ReviewCard, grade: Grade, now: number): ReviewCard {
  const intervalDays = computeNextInterval(card, grade);
  return {
    ...card,
    intervalDays,
    dueAt: addDays(now, intervalDays).getTime(),
    ease: Math.max(MIN_EASE, (getEaseHundredths(card) + EASE_CHANGE_HUNDREDTHS[grade]) / 100),
    reps: card.reps + 1,
    lapses: card.lapses + (grade === "again" ? 1 : 0),
  };
}

/** Selects the cards due by the end of the local day of `now`. */
export function selectDueCards(cards: ReviewCard[], now: Date | number): ReviewCard[] {
  const deadline = endOfDay(now).getTime();
  return cards.filter((card) => card.dueAt <= deadline);
}
