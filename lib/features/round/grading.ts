import { removeAccents, toSpellingKey } from "@/lib/language/french";
import { toAsciiDigits } from "@/lib/language/khmer";
import { normalizeText } from "@/lib/language/text";
import type { Outcomes, Question } from "./question";

/** "accentWarning" counts as correct. */
export type Verdict = "correct" | "accentWarning" | "wrong";

export const PASSING_SCORE = 60;

// The 1990 reform keeps the circumflex where it distinguishes two words.
const DISTINCTIVE_CIRCUMFLEX = /^(?:dû|mûr|sûr|jeûnes?|croî[st]|crû)$/;

function toAnswerKey(text: string): string {
  return toSpellingKey(text.replaceAll("។", ""));
}

function toReformedSpelling(key: string): string {
  return key
    .split(" ")
    .map((word) =>
      DISTINCTIVE_CIRCUMFLEX.test(word) ? word : word.replaceAll("î", "i").replaceAll("û", "u"),
    )
    .join(" ")
    .replace(/(?<=\S)é(?=[^aeiouéèy ]e(?:r[aio]|ment))/g, "è")
    .replaceAll("oignon", "ognon");
}

/** An accent added to a plain letter makes another word (mange, mangé), so it is not tolerated. */
function differsOnlyOnAccentedLetters(response: string, expected: string): boolean {
  return (
    removeAccents(response) === removeAccents(expected) &&
    [...expected].every(
      (letter, index) => letter === response[index] || letter !== removeAccents(letter),
    )
  );
}

export function gradeText(response: string, answers: string[]): Verdict {
  const responseKey = toAnswerKey(response);
  const keys = answers.map(toAnswerKey);
  if (keys.some((key) => responseKey === key || responseKey === toReformedSpelling(key)))
    return "correct";
  return keys.some((key) => differsOnlyOnAccentedLetters(responseKey, key))
    ? "accentWarning"
    : "wrong";
}

/** Unifies scripts and separators: `១២,៥០ €` and `12.50`; `8 h 05` and `08:05`; `1,000` and `1 000`. */
function toDigitsKey(text: string): string {
  return toAsciiDigits(normalizeText(text.normalize("NFKC")))
    .replace(/\s|€|euros?/gi, "")
    .replace(/[.,'](?=\d{3}(?!\d))/g, "")
    .replace(/[,:h]/gi, ".")
    .replace(/^0+(?=\d)|\.0*$/g, "");
}

export function gradeResponse(question: Question, response: string): Verdict {
  switch (question.kind) {
    case "typed":
      return gradeText(response, [question.answer, ...question.acceptedAnswers]);
    case "digits":
      return [question.answer, ...question.acceptedAnswers]
        .map(toDigitsKey)
        .includes(toDigitsKey(response))
        ? "correct"
        : "wrong";
    case "wordOrder":
      return gradeText(response, [question.answer]);
    default:
      return response === question.answer ? "correct" : "wrong";
  }
}

/** Returns the percentage of correct answers. Skipped questions are left out of the total. */
export function computeScore(outcomes: Outcomes): number {
  const answered = Object.values(outcomes).filter((outcome) => outcome !== "skipped");
  const correctCount = answered.filter((outcome) => outcome === "correct").length;
  return answered.length === 0 ? 0 : Math.round((100 * correctCount) / answered.length);
}
