import { MAX_NUMBER } from "@/lib/language/number-words";

/** Numbers that sound or look alike in French: deux and douze, quinze and cinquante. */
const SIMILAR_NUMBERS = [
  [2, 12, 10],
  [3, 13, 30],
  [4, 14, 40],
  [5, 15, 50, 100],
  [6, 16, 60],
  [7, 17, 70],
  [1, 11, 20],
  [24, 80],
];
const MINUTES_PER_DAY = 24 * 60;

/** 75 is heard as 65, and 95 as 85 or 75, because they begin with the same words. */
function listTensMistakes(value: number): number[] {
  const tens = Math.floor((value % 100) / 10);
  if (tens < 6) return [];
  return [6, 7, 8, 9].map((otherTens) => value + (otherTens - tens) * 10);
}

/** Lists at least three numbers that learners mistake for `value`, the likeliest first. */
export function listConfusableNumbers(value: number): number[] {
  const lastTwoDigits = value % 100;
  const hundreds = value - lastTwoDigits;
  const similar = SIMILAR_NUMBERS.find((group) => group.includes(lastTwoDigits)) ?? [];
  const candidates = [
    // Khmer has units for 10,000 and 100,000, so learners misjudge large numbers by a factor of ten.
    ...(value >= 1000
      ? [Math.floor(value / 10), Math.floor(value / 1000) * 10_000 + (value % 1000)]
      : []),
    ...listTensMistakes(value),
    ...similar.map((other) => hundreds + other),
    value + 10,
    hundreds + (lastTwoDigits % 10) * 10 + Math.floor(lastTwoDigits / 10),
    value - 10,
    value + 1,
    value - 1,
    value + 2,
  ];
  return [...new Set(candidates)].filter(
    (other) => other !== value && other >= 0 && other <= MAX_NUMBER,
  );
}

/** Lists the times that learners mistake for a time: the next hour, "past" for "to", and so on. */
export function listConfusableTimes(
  hours: number,
  minutes: number,
): { hours: number; minutes: number }[] {
  const total = hours * 60 + minutes;
  const [similarHours] = listConfusableNumbers(hours).filter((value) => value < 24);
  return [
    total + 60,
    hours * 60 - minutes,
    similarHours * 60 + minutes,
    total + 15,
    total - 60,
    total + 30,
  ]
    .map((value) => (value + MINUTES_PER_DAY) % MINUTES_PER_DAY)
    .map((value) => ({ hours: Math.floor(value / 60), minutes: value % 60 }));
}
