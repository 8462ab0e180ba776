import type { KeyValueStore } from "@/lib/storage/key-value-store";
import {
  createEmptyLearnerData,
  type LearnerData,
  type ReviewCard,
  type Settings,
  toCardKey,
} from "@/lib/storage/schema";

export type SeedData = Partial<Omit<LearnerData, "settings">> & { settings?: Partial<Settings> };

/** By default the learner is onboarded, with the interface in English. */
export function buildLearnerData(seed: SeedData): LearnerData {
  const empty = createEmptyLearnerData();
  return {
    ...empty,
    ...seed,
    settings: { ...empty.settings, onboarded: true, interfaceLang: "en", ...seed.settings },
  };
}

export function buildLessonSeed(lessonId: string, stepIndex: number, quizOutcomes = {}): SeedData {
  return {
    lessons: {
      [lessonId]: {
        lessonId,
        status: "in_progress",
        bestScore: 0,
        stepIndex,
        quizOutcomes,
        updatedAt: 0,
      },
    },
  };
}

export function buildCard(overrides: Partial<ReviewCard> = {}): ReviewCard {
  const sourceId = overrides.sourceId ?? "408";
  return {
    id: `card-${sourceId}`,
    sourceType: "entry",
    sourceId,
    dueAt: 0,
    intervalDays: 0,
    ease: 2.5,
    reps: 0,
    lapses: 0,
    ...overrides,
  };
}

export function buildCardTable(...cards: ReviewCard[]): LearnerData["cards"] {
  return Object.fromEntries(cards.map((card) => [toCardKey(card), card]));
}

export function buildMetDays(...dates: string[]): LearnerData["days"] {
  return Object.fromEntries(
    dates.map((date) => [date, { date, seconds: 300, goalMinutes: 5, goalMet: true }]),
  );
}

export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value as string),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}
