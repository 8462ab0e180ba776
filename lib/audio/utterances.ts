import { type Example, formatHeadword, type LexiconEntry } from "@/lib/catalog/entry";
import type { Phrase, QuizItem } from "@/lib/catalog/lesson";
import type { Verb } from "@/lib/catalog/verb";
import type { ConjugationRow } from "@/lib/language/conjugation";
import { getHeadwordIpa } from "./headword-ipa";
import { splitNumberPieces } from "./number-pieces";
import {
  getEntryPackName,
  getLessonPackName,
  getVerbPackName,
  NUMBERS_PACK_NAME,
} from "./pack-names";
import { type SpokenLine, toClipKey } from "./spoken-line";

/** French text that can be played. The app and the render tool build it with the same functions. */
export type Utterance = {
  id: string;
  text: string;
  /** Null for free text, which only the device's voice can say. */
  packName: string | null;
  /** The clips to play, in order. Only a number has more than one. */
  lines: SpokenLine[];
};

function createLineUtterance(packName: string, line: SpokenLine): Utterance {
  return { id: `${packName}:${toClipKey(line)}`, text: line.text, packName, lines: [line] };
}

export function createPhraseUtterance({ id, fr, pronunciations }: Phrase): Utterance {
  return createLineUtterance(getLessonPackName(id), { text: fr, pronunciations });
}

export function createQuizUtterance({ id, answer, pronunciations }: QuizItem): Utterance {
  return createLineUtterance(getLessonPackName(id), { text: answer, pronunciations });
}

export function createHeadwordUtterance(entry: LexiconEntry): Utterance {
  const line = { text: formatHeadword(entry), ipa: getHeadwordIpa(entry) };
  return createLineUtterance(getEntryPackName(entry.rank), line);
}

export function createExampleUtterance(entry: LexiconEntry, example: Example): Utterance {
  return createLineUtterance(getEntryPackName(entry.rank), { text: example.fr });
}

export function createVerbUtterance(verb: Verb, row: ConjugationRow): Utterance {
  return createLineUtterance(getVerbPackName(verb), { text: row.spokenText });
}

/** `words` is a result of `spellNumber`, or the first reading of a price or a time. */
export function createNumberUtterance(words: string): Utterance {
  const packName = NUMBERS_PACK_NAME;
  return { id: `${packName}:${words}`, text: words, packName, lines: splitNumberPieces(words) };
}

export function createFreeTextUtterance(text: string): Utterance {
  return { id: `text:${text}`, text, packName: null, lines: [] };
}
