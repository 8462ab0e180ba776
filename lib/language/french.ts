import { normalizeText } from "./text";

export type WordSpan = { text: string; start: number; end: number };

const WORD_CHARACTER = "[0-9A-Za-zÀ-ÖØ-öø-ÿŒœŸ\\uFB00-\\uFB04][\\u0300-\\u036F]*\\u00AD?";
const WORD = new RegExp(`(?:${WORD_CHARACTER})+(?:['’ʼ‐‑-](?:${WORD_CHARACTER})+)*`, "g");

/** Lowercases and unifies apostrophes, dashes, spaces and ligatures. Accents are kept. */
export function normalizeFrench(text: string): string {
  return normalizeText(text.replace(/[’‘ʼ´`′]/g, "'").normalize("NFKC"))
    .toLowerCase()
    .replace(/[‐‑‒–—−]/g, "-")
    .replaceAll("œ", "oe")
    .replaceAll("æ", "ae");
}

/** Removes Latin diacritics only: stripping all of `\p{M}` would merge distinct Khmer words. */
export function removeAccents(text: string): string {
  return text.normalize("NFD").replace(/[\u0300-\u036F]/g, "");
}

/** Like `normalizeFrench`, with punctuation, apostrophes and hyphens replaced by single spaces. */
export function toSpellingKey(text: string): string {
  return normalizeFrench(text)
    .replace(/[\s'.,;:?!«»"“”()/-]+/g, " ")
    .trim();
}

/** Returns the accent-insensitive search key of French or English text. */
export function toLatinKey(text: string): string {
  return removeAccents(toSpellingKey(text));
}

/** Finds the displayed words: the unit of highlighting and of tapping. `l'école` is one word. */
export function findFrenchWords(text: string): WordSpan[] {
  return Array.from(text.matchAll(WORD), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}
