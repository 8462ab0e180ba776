import type { TFunction } from "i18next";
import { createNumberUtterance } from "@/lib/audio/utterances";
import { type RandomSource, shuffleItems } from "@/lib/random";
import { type Question, ROUND_LENGTH } from "../round/question";
import { drawDrillItem, type DrillItem } from "./drill-items";

export const DRILL_TOPICS = ["mixed", "number", "price", "time"] as const;
export const DRILL_MODES = ["mixed", "choice", "typed", "digits"] as const;

export type DrillOptions = {
  topic: (typeof DRILL_TOPICS)[number];
  mode: (typeof DRILL_MODES)[number];
};

// The lengths are coprime, so a mixed round pairs every topic with every mode.
const MIXED_TOPICS = ["number", "price", "number", "time"] as const;
const MIXED_MODES = ["choice", "digits", "typed"] as const;
const WRONG_OPTION_COUNT = 3;

export function createDrillQuestion(
  item: DrillItem,
  kind: (typeof MIXED_MODES)[number],
  random: RandomSource,
  t: TFunction,
): Question {
  const { topic, digitForms, readings, mistakes } = item;
  const base = { id: digitForms[0], utterance: createNumberUtterance(readings[0]) };
  if (kind === "digits") {
    return {
      ...base,
      kind,
      isListening: true,
      prompt: t(`drill.prompts.digits.${topic}`),
      answer: digitForms[0],
      acceptedAnswers: digitForms,
      explanation: readings[0],
    };
  }
  const shown = {
    ...base,
    prompt: t(`drill.prompts.${kind}`),
    stimulus: { text: digitForms[0], lang: "km" as const },
    answer: readings[0],
  };
  if (kind === "typed") return { ...shown, kind, acceptedAnswers: readings };
  const wrongOptions = [...new Set(mistakes)]
    .filter((option) => !readings.includes(option))
    .slice(0, WRONG_OPTION_COUNT);
  return { ...shown, kind, options: shuffleItems([readings[0], ...wrongOptions], random) };
}

export function createDrillQuestions(
  { topic, mode }: DrillOptions,
  random: RandomSource,
  t: TFunction,
): Question[] {
  const questions: Question[] = [];
  while (questions.length < ROUND_LENGTH) {
    const index = questions.length;
    const item = drawDrillItem(
      topic === "mixed" ? MIXED_TOPICS[index % MIXED_TOPICS.length] : topic,
      random,
    );
    const question = createDrillQuestion(
      item,
      mode === "mixed" ? MIXED_MODES[index % MIXED_MODES.length] : mode,
      random,
      t,
    );
    if (!questions.some(({ id }) => id === question.id)) questions.push(question);
  }
  return questions;
}
