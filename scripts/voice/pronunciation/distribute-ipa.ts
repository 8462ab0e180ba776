import diff from "fast-diff";
import type { WordPart } from "../voice";
import { approximateIpa } from "./approximate-ipa";
import { hasVowel, splitIpaWords } from "./phonemes";

/** Puts the word boundaries of the spelling into IPA that lacks some: `tuta lœʁ`, `kaʁtəmɛʁ`. */
function insertWordBoundaries(words: string[], ipa: string): string {
  return diff(words.map(approximateIpa).join(" "), splitIpaWords(ipa).join(""))
    .map(([operation, text]) => (operation === diff.DELETE ? text.replace(/[^ ]/g, "") : text))
    .join("")
    .replace(/ (\u0303)/g, "$1 ");
}

/** Gives each word its share of the IPA of a whole line. Returns null if that is not possible. */
export function distributeIpa(words: string[], ipa: string): WordPart[][] | null {
  if (words.length === 1) return [[{ text: words[0], ipa }]];
  const writtenShares = splitIpaWords(ipa);
  const shares =
    writtenShares.length >= words.length
      ? writtenShares
      : splitIpaWords(insertWordBoundaries(words, ipa));
  if (shares.length < words.length || (shares !== writtenShares && !shares.every(hasVowel)))
    return null;
  // A compound (beaux-arts) takes the surplus, since its IPA may be written as several words.
  const surplusCount = shares.length - words.length;
  const compoundIndex = Math.max(
    0,
    words.findIndex((word) => /[-']/.test(word)),
  );
  return words.map((text, index) => [
    { text, ipa: shares.splice(0, index === compoundIndex ? surplusCount + 1 : 1).join(" ") },
  ]);
}
