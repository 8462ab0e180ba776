import { createRange } from "@/lib/collections";
import { countKhmerLetters } from "./khmer";

const LATIN_ALPHABET = [..."abcdefghijklmnopqrstuvwxyz "];
// U+1780 to U+17D2: letters, vowels, signs and the subscript marker.
const KHMER_ALPHABET = createRange(0x53).map((offset) => String.fromCharCode(0x1780 + offset));

/** Lists the keys one deletion, transposition, substitution or insertion away from `key`. */
export function listSingleEdits(key: string): string[] {
  const alphabet = countKhmerLetters(key) > 0 ? KHMER_ALPHABET : LATIN_ALPHABET;
  const edits = new Set<string>();
  for (let index = 0; index <= key.length; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    edits.add(head + tail.slice(1));
    if (tail.length > 1) edits.add(head + tail[1] + tail[0] + tail.slice(2));
    for (const letter of alphabet) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  edits.delete(key);
  return [...edits];
}
