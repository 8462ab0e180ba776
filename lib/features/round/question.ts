import type { Utterance } from "@/lib/audio/utterances";
import type { LessonProgress } from "@/lib/storage/schema";

export const ROUND_LENGTH = 10;

type QuestionBase = {
  id: string;
  prompt: string;
  /** Displayed prominently under the prompt. */
  stimulus?: { text: string; lang: "fr" | "km" };
  hint?: string;
  /** Played as the question if `isListening`, and otherwise offered with the feedback. */
  utterance?: Utterance;
  isListening?: boolean;
  answer: string;
  explanation?: string;
};

export type Pair = { utterance: Utterance; km: string };

export type ChoiceQuestion = QuestionBase & { kind: "choice"; options: string[] };
export type TypedQuestion = QuestionBase & { kind: "typed" | "digits"; acceptedAnswers: string[] };
export type WordOrderQuestion = QuestionBase & { kind: "wordOrder"; words: string[] };
export type PairsQuestion = QuestionBase & { kind: "pairs"; pairs: Pair[]; shuffledKm: string[] };
export type Question = ChoiceQuestion | TypedQuestion | WordOrderQuestion | PairsQuestion;

export type Outcomes = LessonProgress["quizOutcomes"];
export type Outcome = Outcomes[string];

/** The props of the component that collects the response to one kind of question. */
export type AnswerProps<Kind extends Question> = {
  question: Kind;
  /** Null until the learner has responded. */
  response: string | null;
  onRespond: (response: string) => void;
};
