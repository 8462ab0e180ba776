import type { SpokenLanguage, TranslateRequest, TutorRequest } from "@/lib/backend/protocol";
import type { DictEntry } from "@/lib/catalog/entry";
import type { GlossedWord } from "@/lib/catalog/khmer-words";
import type { Lesson } from "@/lib/catalog/lesson";

export type TranslationTask = TranslateRequest & { glossary: GlossedWord[]; isRetry: boolean };
export type TutorTask = TutorRequest & { entries: DictEntry[]; lesson: Lesson | null };

/** A stream that ends without throwing is complete. */
export type LanguageModel = {
  streamTranslation: (task: TranslationTask, signal: AbortSignal) => AsyncIterable<string>;
  streamTutorAnswer: (task: TutorTask, signal: AbortSignal) => AsyncIterable<string>;
};

export type SpeechModel = {
  transcribeAudio: (audio: File, signal: AbortSignal) => Promise<string>;
};

export type Models = {
  languageModel: LanguageModel;
  speechModels: Partial<Record<SpokenLanguage, SpeechModel>>;
};
