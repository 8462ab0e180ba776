import {
  MAX_ANSWER_LENGTH,
  type SpokenLanguage,
  type TranslateRequest,
} from "@/lib/backend/protocol";
import { countKhmerLetters, countLatinLetters, isMostlyKhmer } from "@/lib/language/khmer";
import { toSearchKey } from "@/lib/language/search-key";
import { containsReasoningMarkup } from "./reasoning-filter";

// The Greek letters occur in IPA and in units.
const FOREIGN_LETTER =
  /[^\p{Script=Latin}\p{Script=Khmer}\p{Script=Common}\p{Script=Inherited}βθμχ]/gu;
const WRAPPER_START = /^(?:\{|```)/;
const REPEATED_SYLLABLE = /(\p{L}.{0,7}?)\1{7,}/su;
const REPEATED_PHRASE = /(\p{L}.{7,99}?)\1{3,}/su;
const KHMER_QUESTION = /^(?:តើ|ហេតុ)|(?:ទេ|ឬ|នៅ|អ្វី|ណា|ប៉ុន្មាន|ម្ដេច|ម្តេច|ដែរ)[។\s]*$/;
const MAX_LENGTH_RATIO = 5;
const LENGTH_ALLOWANCE = 80;

/** Each function returns a description of the first defect in a model's output, or null. */
type Defect = string | null;

export function hasRepetition(text: string): boolean {
  return REPEATED_SYLLABLE.test(text) || REPEATED_PHRASE.test(text);
}

/** A character that the learner typed may be quoted back. */
function findCharacterDefect(output: string, input: string): Defect {
  const foreignLetters = output.match(FOREIGN_LETTER) ?? [];
  if (foreignLetters.some((letter) => !input.includes(letter))) return "unexpected script";
  return containsReasoningMarkup(output) && !containsReasoningMarkup(input)
    ? "reasoning markup"
    : null;
}

/** Words copied from the input, such as names and quotations, are not counted. */
function isInTargetScript(output: string, { direction, text }: TranslateRequest): boolean {
  const newText = output.replace(/\p{Script=Latin}+|\p{Script=Khmer}+/gu, (word) =>
    text.includes(word) ? "" : word,
  );
  if (direction === "fr_km") return isMostlyKhmer(newText);
  return countKhmerLetters(newText) === 0 && !isMostlyKhmer(output) && /[\p{L}\d]/u.test(output);
}

export function findTranslationDefect(
  output: string,
  { direction, text }: TranslateRequest,
): Defect {
  if (output === "") return "empty text";
  if (toSearchKey(output) === toSearchKey(text)) return "echo of the input";
  if (WRAPPER_START.test(output) && !WRAPPER_START.test(text)) return "JSON or code block";
  if (!isInTargetScript(output, { direction, text })) return "not in the target language";
  if (text.endsWith("?") && !output.includes("?") && !KHMER_QUESTION.test(output)) {
    return "a question was answered instead of translated";
  }
  if (output.length > text.length * MAX_LENGTH_RATIO + LENGTH_ALLOWANCE) return "excessive length";
  if (output.length * MAX_LENGTH_RATIO + LENGTH_ALLOWANCE < text.length) return "truncated text";
  if (hasRepetition(output) && !hasRepetition(text)) return "repetition loop";
  return findCharacterDefect(output, text);
}

export function findTranscriptDefect(transcript: string, language: SpokenLanguage): Defect {
  const hasKhmer = countKhmerLetters(transcript) > 0;
  const isOtherLanguage =
    language === "km" ? !hasKhmer && countLatinLetters(transcript) > 0 : hasKhmer;
  if (isOtherLanguage) return "not in the requested language";
  return hasRepetition(transcript) ? "repetition loop" : findCharacterDefect(transcript, "");
}

const DELIMITER_OVERLAP = 12;
const REPETITION_CHECK_INTERVAL = 200;
const REPETITION_WINDOW = 600;

/** Validates the part of a streamed `answer` after `validatedLength`, in time linear overall. */
export function findAnswerChunkDefect(
  answer: string,
  validatedLength: number,
  input: string,
): Defect {
  if (answer.length > MAX_ANSWER_LENGTH) return "excessive length";
  const isRepetitionCheckDue =
    Math.floor(answer.length / REPETITION_CHECK_INTERVAL) >
    Math.floor(validatedLength / REPETITION_CHECK_INTERVAL);
  if (isRepetitionCheckDue && hasRepetition(answer.slice(-REPETITION_WINDOW)))
    return "repetition loop";
  return findCharacterDefect(answer.slice(Math.max(0, validatedLength - DELIMITER_OVERLAP)), input);
}
