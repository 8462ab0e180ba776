export const LESSON_KINDS = ["conversation", "grammar", "numbers", "sounds"] as const;
export const LEVELS = ["A1", "A2", "B1"] as const;

export type LessonKind = (typeof LESSON_KINDS)[number];
export type Level = (typeof LEVELS)[number];

/** IPA by written word, for words that the synthesizer would mispronounce. */
export type Pronunciations = Record<string, string>;

export type Phrase = {
  /** `<lesson id>-<number>` */
  id: string;
  fr: string;
  km: string;
  speaker?: "a" | "b";
  pronunciations?: Pronunciations;
};

export type QuizItem = {
  id: string;
  type: "choice" | "typed" | "listen";
  promptKm: string;
  /** French shown under the prompt, with `___` for a gap. */
  text?: string;
  answer: string;
  /** Other correct answers of a typed item. */
  acceptedAnswers: string[];
  /** The four options of a choice or listen item, `answer` first. */
  options: string[];
  explanationKm: string;
  pronunciations?: Pronunciations;
};

export type LessonSummary = {
  id: string;
  kind: LessonKind;
  level: Level;
  /** Zero-based index in the recommended order. */
  order: number;
  titleKm: string;
  titleEn: string;
  /** The French title. */
  topic: string;
  phraseCount: number;
};

export type LessonContent = {
  bodyKm: string;
  speakers?: Record<"a" | "b", { name: string; km: string }>;
  phrases: Phrase[];
  keywords: Phrase[];
  quizItems: QuizItem[];
};

export type Lesson = LessonSummary & LessonContent;
