import type { SpokenLine } from "./spoken-line";

// French makes no liaison after these words (cent | un), unless a multiplier or a unit follows.
// Every word that changes with its neighbour (six cents, neuf heures) thus stays inside a piece.
const PIECE_END = /\b(cent|mille|euros?|heures?|midi|minuit) (?!mille|euro|et )/g;

/** Splits a spelled number, price or time into lines from a closed set, each of which has a clip. */
export function splitNumberPieces(words: string): SpokenLine[] {
  const texts = words.replace(PIECE_END, "$1\n").split("\n");
  return texts.map((text, index) => ({ text, isContinued: index < texts.length - 1 }));
}
