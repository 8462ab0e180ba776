import { isCorePack } from "@/lib/audio/pack-names";
import { createHeadwordUtterance, type Utterance } from "@/lib/audio/utterances";
import { toSpellingKey } from "@/lib/language/french";
import { toSentenceKey } from "@/lib/language/search-key";
import { readCourse } from "../content/course-source";
import { readLexicon } from "../content/lexicon-source";
import { readVerbs } from "../content/verb-source";
import {
  listEntryUtterances,
  listLessonUtterances,
  listNumberUtterances,
  listVerbUtterances,
} from "./content-utterances";

/** From the strictest comparison to the loosest. */
const KEY_FUNCTIONS = [(text: string) => text, toSentenceKey, toSpellingKey];

/** Finds the utterance of a sentence, or of a headword with or without its article. */
export function findUtterance(text: string): Utterance | undefined {
  const entries = readLexicon();
  const utterances = [
    ...readCourse().flatMap(listLessonUtterances),
    ...entries.flatMap(listEntryUtterances),
    ...readVerbs().flatMap(listVerbUtterances),
    ...listNumberUtterances(),
  ];
  const candidates = [
    ...entries.map((entry) => ({
      name: entry.headword,
      utterance: createHeadwordUtterance(entry),
    })),
    ...utterances.map((utterance) => ({ name: utterance.text, utterance })),
  ];
  for (const toKey of KEY_FUNCTIONS) {
    const key = toKey(text);
    const matches = candidates
      .filter(({ name }) => toKey(name) === key)
      .map(({ utterance }) => utterance);
    // A core clip is preferred, because a fresh clone has no others.
    const match = matches.find(({ packName }) => isCorePack(packName ?? "")) ?? matches.at(0);
    if (match) return match;
  }
  return undefined;
}
