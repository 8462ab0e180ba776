import { formatInteger } from "@/lib/language/number-format";
import {
  MAX_NUMBER,
  spellConversationalTime,
  spellNumber,
  spellOfficialTime,
  spellPrice,
} from "@/lib/language/number-words";
import { pickInteger, pickItem, type RandomSource } from "@/lib/random";
import { listConfusableNumbers, listConfusableTimes } from "./confusable-values";

export type DrillItem = {
  topic: "number" | "price" | "time";
  /** The value in digits, the displayed form first. */
  digitForms: string[];
  /** Every correct French reading, the spoken one first. */
  readings: string[];
  /** The readings of values that learners confuse with this one, the likeliest first. */
  mistakes: string[];
};

const NO_BREAK_SPACE = "\u00A0";

// A uniform draw would have six digits nine times in ten. 70 to 99, the hardest, is weighted.
const NUMBER_RANGES = [
  [0, 16],
  [17, 69],
  [70, 99],
  [70, 99],
  [70, 99],
  [100, 999],
  [1000, 9999],
  [10_000, 99_999],
  [100_000, MAX_NUMBER],
] as const;
const EURO_RANGES = [
  [0, 20],
  [0, 20],
  [21, 69],
  [70, 99],
  [100, 999],
] as const;

export function createNumberItem(value: number): DrillItem {
  return {
    topic: "number",
    digitForms: [formatInteger(value, NO_BREAK_SPACE)],
    readings: [spellNumber(value)],
    mistakes: listConfusableNumbers(value).map(spellNumber),
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

function createPriceItem(euros: number, cents: number): DrillItem {
  const [firstMistake, ...otherMistakes] = listConfusableNumbers(euros).map(
    (value) => value * 100 + cents,
  );
  const [confusedCents] = listConfusableNumbers(cents).filter((value) => value < 100);
  return {
    topic: "price",
    digitForms: [
      `${euros},${padTwoDigits(cents)}${NO_BREAK_SPACE}€`,
      String((euros * 100 + cents) / 100),
    ],
    readings: spellPrice(euros * 100 + cents),
    mistakes: [firstMistake, euros * 100 + confusedCents, ...otherMistakes].map(
      (total) => spellPrice(total)[0],
    ),
  };
}

export function createTimeItem(
  hours: number,
  minutes: number,
  isConversational: boolean,
): DrillItem {
  const spellTime = isConversational ? spellConversationalTime : spellOfficialTime;
  const readings = [
    ...spellTime(hours, minutes),
    ...spellOfficialTime(hours, minutes),
    ...spellConversationalTime(hours, minutes),
  ];
  // "trois heures et quart" does not say which half of the day it is in; "midi" does.
  const isAmbiguous = isConversational && readings[0].includes("heure");
  const possibleHours = isAmbiguous ? [hours, (hours + 12) % 24] : [hours];
  return {
    topic: "time",
    digitForms: possibleHours.flatMap((value) =>
      [":", ""].map((separator) => padTwoDigits(value) + separator + padTwoDigits(minutes)),
    ),
    readings,
    mistakes: listConfusableTimes(hours, minutes).map(
      (time) => spellTime(time.hours, time.minutes)[0],
    ),
  };
}

export function drawDrillItem(topic: DrillItem["topic"], random: RandomSource): DrillItem {
  if (topic === "number") {
    const [min, max] = pickItem(NUMBER_RANGES, random);
    return createNumberItem(pickInteger(min, max, random));
  }
  if (topic === "price") {
    const [min, max] = pickItem(EURO_RANGES, random);
    return createPriceItem(pickInteger(min, max, random), pickInteger(1, 99, random));
  }
  const isConversational = random() < 0.5;
  const minutes = isConversational ? pickInteger(0, 11, random) * 5 : pickInteger(0, 59, random);
  return createTimeItem(pickInteger(0, 23, random), minutes, isConversational);
}
