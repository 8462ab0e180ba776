import {
  createExampleUtterance,
  createHeadwordUtterance,
  createNumberUtterance,
  createPhraseUtterance,
  createQuizUtterance,
  createVerbUtterance,
  type Utterance,
} from "@/lib/audio/utterances";
import type { LexiconEntry } from "@/lib/catalog/entry";
import type { Lesson } from "@/lib/catalog/lesson";
import type { Verb } from "@/lib/catalog/verb";
import { createRange } from "@/lib/collections";
import { conjugateVerb, TENSES } from "@/lib/language/conjugation";
import {
  MAX_NUMBER,
  spellConversationalTime,
  spellNumber,
  spellOfficialTime,
  spellPrice,
} from "@/lib/language/number-words";

export function listLessonUtterances({ phrases, keywords, quizItems }: Lesson): Utterance[] {
  return [
    ...[...phrases, ...keywords].map(createPhraseUtterance),
    ...quizItems.filter(({ type }) => type === "listen").map(createQuizUtterance),
  ];
}

export function listVerbUtterances(verb: Verb): Utterance[] {
  return TENSES.flatMap((tense) => conjugateVerb(verb, tense))
    .filter((row) => row !== null)
    .map((row) => createVerbUtterance(verb, row));
}

export function listEntryUtterances(entry: LexiconEntry): Utterance[] {
  return [
    createHeadwordUtterance(entry),
    ...entry.examples.map((example) => createExampleUtterance(entry, example)),
  ];
}

/** Lists numbers, prices and times that between them contain every number piece. */
export function listNumberUtterances(): Utterance[] {
  const values = [
    ...createRange(1000).flatMap((value) => [value, value * 1000, value * 1000 + 1]),
    MAX_NUMBER,
  ];
  const pricesInCents = [
    ...createRange(100),
    ...values.flatMap((euros) => [euros * 100, euros * 100 + 1]),
  ];
  const times = createRange(24).flatMap((hours) =>
    createRange(60).flatMap((minutes) => [
      spellOfficialTime(hours, minutes)[0],
      spellConversationalTime(hours, minutes)[0],
    ]),
  );
  return [
    ...values.map(spellNumber),
    ...pricesInCents.map((cents) => spellPrice(cents)[0]),
    ...times,
  ].map(createNumberUtterance);
}
