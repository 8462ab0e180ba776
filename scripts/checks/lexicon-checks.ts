import { groupBy } from "@/lib/collections";
import type { SourceEntry } from "../content/lexicon-source";
import { findKhmerTextDefect } from "./khmer-text";

const MAX_RANK_WITH_TWO_EXAMPLES = 2000;
const FRENCH_IPA = /^(?:[abdefɡijklmnopstuvwxyzøœɑɔəɛɥɲŋʁʃʒ‿ ]|\u0303)+$/;

function checkEntry(entry: SourceEntry, headwords: Set<string>): string[] {
  const khmerTexts = [...entry.sensesKm, ...entry.examples.map(({ km }) => km)];
  const problems = khmerTexts.flatMap(
    (text) => findKhmerTextDefect(text, { allowsLatin: false }) ?? [],
  );
  if (!FRENCH_IPA.test(entry.ipa))
    problems.push(`ipa: "${entry.ipa}" has a symbol that French does not use`);
  if (entry.rank <= MAX_RANK_WITH_TWO_EXAMPLES && entry.examples.length < 2) {
    problems.push(`example_fr: expected two examples at rank ${entry.rank}`);
  }
  for (const related of entry.relatedHeadwords) {
    if (!headwords.has(related) || related === entry.headword)
      problems.push(`related: "${related}" is not another headword`);
  }
  return problems.map((problem) => `${entry.location}: ${problem}`);
}

/** Checks the Khmer text, IPA, example count and links of each entry, and that none is repeated. */
export function checkEntries(entries: SourceEntry[]): string[] {
  const headwords = new Set(entries.map(({ headword }) => headword));
  const duplicates = [
    ...groupBy(entries, ({ headword, pos, gender }) => `${headword}\t${pos}\t${gender}`).values(),
  ]
    .filter((rows) => rows.length > 1)
    .map(
      ([first, second]) => `${second.location}: same headword, pos and gender as ${first.location}`,
    );
  return [...entries.flatMap((entry) => checkEntry(entry, headwords)), ...duplicates];
}
