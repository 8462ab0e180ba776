import * as v from "valibot";
import { DIRECTIONS, TUTOR_LANGUAGES } from "@/lib/backend/protocol";
import { LEVELS } from "@/lib/catalog/lesson";

export const GOAL_MINUTES = [5, 10, 20, 30] as const;
export const INTERFACE_LANGUAGES = ["km", "en"] as const;
export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const VOICES = ["bundled", "device"] as const;
export const PLAYBACK_RATES = [1, 0.75, 0.5] as const;
export const MAX_INTERVAL_DAYS = 36_500;
export const MIN_EASE = 1.3;

/** One predicate instead of a pipe of four, because every card is validated at startup. */
function createIntegerSchema(max: number): v.GenericSchema<number> {
  return v.custom<number>(
    (value) => Number.isInteger(value) && Number(value) >= 0 && Number(value) <= max,
  );
}

const count = createIntegerSchema(Number.MAX_SAFE_INTEGER);
/** Epoch milliseconds, within the range of `Date`. */
const timestamp = createIntegerSchema(8.64e15);
const localDate = v.pipe(v.string(), v.isoDate());

const settingsSchema = v.object({
  interfaceLang: v.picklist(INTERFACE_LANGUAGES),
  tutorLang: v.picklist(TUTOR_LANGUAGES),
  theme: v.picklist(THEME_PREFERENCES),
  voice: v.picklist(VOICES),
  playbackRate: v.picklist(PLAYBACK_RATES),
  startLevel: v.picklist(LEVELS),
  goalMinutes: v.picklist(GOAL_MINUTES),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  adConsent: v.boolean(),
  onboarded: v.boolean(),
  lastInterstitialAt: v.nullable(timestamp),
});

const lessonProgressSchema = v.object({
  lessonId: v.string(),
  status: v.picklist(["not_started", "in_progress", "done"]),
  bestScore: createIntegerSchema(100),
  /** The step of the lesson player to resume at. */
  stepIndex: count,
  /** The grades of an unfinished quiz, by quiz item id. */
  quizOutcomes: v.record(v.string(), v.picklist(["correct", "wrong", "skipped"])),
  updatedAt: timestamp,
});

const reviewCardSchema = v.object({
  id: v.string(),
  sourceType: v.picklist(["phrase", "entry", "example"]),
  sourceId: v.string(),
  dueAt: timestamp,
  intervalDays: createIntegerSchema(MAX_INTERVAL_DAYS),
  ease: v.custom<number>((value) => Number.isFinite(value) && Number(value) >= MIN_EASE),
  reps: count,
  lapses: count,
});

const studyDaySchema = v.object({
  date: localDate,
  seconds: v.pipe(v.number(), v.finite(), v.minValue(0)),
  goalMinutes: v.picklist(GOAL_MINUTES),
  goalMet: v.boolean(),
});

const translationRecordSchema = v.object({
  id: v.string(),
  direction: v.picklist(DIRECTIONS),
  input: v.string(),
  output: v.string(),
  createdAt: timestamp,
});

const chatMessageSchema = v.object({
  id: v.string(),
  role: v.picklist(["user", "assistant"]),
  text: v.string(),
  /** What a question was asked about; sent again with a retry. */
  context: v.optional(v.string()),
  createdAt: timestamp,
  status: v.picklist(["sending", "streaming", "done", "failed"]),
});

/** Each key is a table. A change to any of them needs a migration. */
export const learnerDataSchema = v.object({
  settings: settingsSchema,
  lessons: v.record(v.string(), lessonProgressSchema),
  /** Keyed by `<sourceType>:<sourceId>`, so that a source has at most one card. */
  cards: v.record(v.string(), reviewCardSchema),
  days: v.record(localDate, studyDaySchema),
  history: v.array(translationRecordSchema),
  starred: v.array(translationRecordSchema),
  recentEntryIds: v.array(count),
  chat: v.array(chatMessageSchema),
  tutorUsage: v.nullable(v.object({ date: localDate, messageCount: count })),
});

export type LearnerData = v.InferOutput<typeof learnerDataSchema>;
export type TableName = keyof LearnerData;
export type Settings = LearnerData["settings"];
export type LessonProgress = LearnerData["lessons"][string];
export type ReviewCard = LearnerData["cards"][string];
export type StudyDay = LearnerData["days"][string];
export type TranslationRecord = LearnerData["history"][number];
export type ChatMessage = LearnerData["chat"][number];

export const TABLE_NAMES = Object.keys(learnerDataSchema.entries) as TableName[];

export function createEmptyLearnerData(): LearnerData {
  return {
    settings: {
      interfaceLang: "km",
      tutorLang: "km",
      theme: "system",
      voice: "bundled",
      playbackRate: 1,
      startLevel: "A1",
      goalMinutes: 10,
      reminderOn: false,
      reminderTime: "20:00",
      adConsent: false,
      onboarded: false,
      lastInterstitialAt: null,
    },
    lessons: {},
    cards: {},
    days: {},
    history: [],
    starred: [],
    recentEntryIds: [],
    chat: [],
    tutorUsage: null,
  };
}

export function toCardKey(source: Pick<ReviewCard, "sourceType" | "sourceId">): string {
  return `${source.sourceType}:${source.sourceId}`;
}
