import { toLatinKey, toSpellingKey } from "./french";
import { countKhmerLetters, toKhmerKey } from "./khmer";

export function toSearchKey(text: string): string {
  return countKhmerLetters(text) > 0 ? toKhmerKey(text) : toLatinKey(text);
}

/** Keeps accents and the question mark, since both change the meaning of a sentence. */
export function toSentenceKey(text: string): string {
  const key = countKhmerLetters(text) > 0 ? toKhmerKey(text) : toSpellingKey(text);
  return text.includes("?") ? `${key}?` : key;
}
