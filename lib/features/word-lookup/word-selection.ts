import { observable } from "@legendapp/state";

export type WordSelection = {
  text: string;
  /** An index into `findFrenchWords(text)`. */
  wordIndex: number;
  /** The vertical position of the press. */
  pageY: number;
};

export const wordSelection$ = observable<WordSelection | null>(null);
