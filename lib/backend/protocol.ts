export const DIRECTIONS = ["km_fr", "fr_km"] as const;
export const TUTOR_LANGUAGES = ["km", "en"] as const;
export const SPOKEN_LANGUAGES = ["km", "fr"] as const;

export type Direction = (typeof DIRECTIONS)[number];
export type TutorLanguage = (typeof TUTOR_LANGUAGES)[number];
export type SpokenLanguage = (typeof SPOKEN_LANGUAGES)[number];

export type TranslateRequest = { direction: Direction; text: string };
export type TutorMessage = { role: "user" | "assistant"; text: string };
export type TutorRequest = { lang: TutorLanguage; messages: TutorMessage[]; context?: string };

// Lengths are in code points.
export const MAX_TRANSLATION_LENGTH = 500;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_ANSWER_LENGTH = 12_000;
export const MAX_CONTEXT_LENGTH = 4000;
export const MAX_CONTEXT_MESSAGES = 10;
export const MAX_RECORDING_BYTES = 2_000_000;
export const REQUEST_TIMEOUT_MS = 30_000;

/**
 * ASCII CAN, written before a failed tutor stream is aborted. It identifies the failure even
 * when a proxy or an HTTP stack reports the truncated response as complete.
 */
export const STREAM_FAILURE_MARKER = "\u0018";

export function getSourceLanguage(direction: Direction): SpokenLanguage {
  return direction === "km_fr" ? "km" : "fr";
}

export function getTargetLanguage(direction: Direction): SpokenLanguage {
  return direction === "km_fr" ? "fr" : "km";
}
