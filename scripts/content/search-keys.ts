import { type LexiconEntry, splitSynonyms } from "@/lib/catalog/entry";
import { MAX_RESULTS, TIER, TIER_SIZE } from "@/lib/catalog/ranking";
import { dedupeBy, groupBy } from "@/lib/collections";
import { toLatinKey } from "@/lib/language/french";
import { toKhmerKey } from "@/lib/language/khmer";

export type SearchKeyRow = { key: string; tier: number; weight: number; entryId: number };

type Synonym = { text: string; weight: number };

const KHMER_SEGMENTER = new Intl.Segmenter("km", { granularity: "word" });
const MAX_COMPOUND_SEGMENTS = 4;
const ENGLISH_STOP_WORDS = new Set(
  "a an the to of in on or and for with by at as s one".split(" "),
);

// A secondary sense of a very common word (prendre: "to eat") must not outrank the main sense of
// a somewhat rarer one (manger). The offset flattens the rank differences among the commonest.
const RANK_OFFSET = 400;
const SENSE_INDEX_PENALTY = 4;
const SYNONYM_INDEX_PENALTY = 2;
const QUALIFIER_PENALTY = 1;
const REGISTER_PENALTY = 4;
const SECONDARY_ROW_PENALTY = 4;
// Khmer prepositions are often verbs as well (ទៅ), and a search for one means the verb.
const PREPOSITION_PENALTY = 1;

function listSynonyms(entry: LexiconEntry, senses: string[], isSecondaryRow: boolean): Synonym[] {
  const hasMarkedRegister = entry.tags.some((tag) => tag !== "plural" && tag !== "aspirated-h");
  const entryPenalty =
    (hasMarkedRegister ? REGISTER_PENALTY : 0) +
    (isSecondaryRow ? SECONDARY_ROW_PENALTY : 0) +
    (entry.pos === "prep" ? PREPOSITION_PENALTY : 0);
  return senses.flatMap((sense, senseIndex) =>
    splitSynonyms(sense).map((text, synonymIndex) => {
      const penalty =
        entryPenalty +
        senseIndex * SENSE_INDEX_PENALTY +
        synonymIndex * SYNONYM_INDEX_PENALTY +
        (sense.includes("(") ? QUALIFIER_PENALTY : 0);
      return { text, weight: Math.min((entry.rank + RANK_OFFSET) * (1 + penalty), TIER_SIZE - 1) };
    }),
  );
}

/** Lists the words inside a Khmer synonym, and the compounds that are a whole sense elsewhere. */
function listKhmerWordKeys(synonym: string, senseKeys: Set<string>): string[] {
  const words = Array.from(KHMER_SEGMENTER.segment(synonym), ({ segment }) => toKhmerKey(segment));
  const keys = [...words];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 2; end <= Math.min(words.length, start + MAX_COMPOUND_SEGMENTS); end++) {
      const compound = words.slice(start, end).join("");
      if (senseKeys.has(compound)) keys.push(compound);
    }
  }
  return keys;
}

function listEntryKeys(
  entry: LexiconEntry,
  isSecondaryRow: boolean,
  khmerSenseKeys: Set<string>,
): SearchKeyRow[] {
  const rows: SearchKeyRow[] = [];
  function addKeys(keys: string[], tier: number, weight: number): void {
    for (const key of keys) if (key !== "") rows.push({ key, tier, weight, entryId: entry.id });
  }

  addKeys([toLatinKey(entry.headword)], TIER.headword, entry.rank);
  for (const { text, weight } of listSynonyms(entry, entry.sensesKm, isSecondaryRow)) {
    addKeys([toKhmerKey(text)], TIER.wholeSense, weight);
    addKeys(listKhmerWordKeys(text, khmerSenseKeys), TIER.wordInSense, weight);
  }
  for (const { text, weight } of listSynonyms(entry, entry.sensesEn, isSecondaryRow)) {
    const key = toLatinKey(text).replace(/^(?:to|an?|the) /, "");
    addKeys([key], TIER.wholeSense, weight);
    addKeys(
      key.split(" ").filter((word) => !ENGLISH_STOP_WORDS.has(word)),
      TIER.wordInSense,
      weight,
    );
  }
  return dedupeBy(rows.sort(compareRelevance), (row) => row.key);
}

function compareRelevance(a: SearchKeyRow, b: SearchKeyRow): number {
  return a.tier - b.tier || a.weight - b.weight;
}

/** Builds the search index, sorted by key. Rows that could never be displayed are dropped. */
export function buildSearchKeys(entries: LexiconEntry[]): SearchKeyRow[] {
  const khmerSenseKeys = new Set(
    entries.flatMap((entry) => entry.sensesKm.flatMap(splitSynonyms).map(toKhmerKey)),
  );
  const rows = [...groupBy(entries, (entry) => entry.headword).values()].flatMap((homographs) =>
    homographs.flatMap((entry, index) => listEntryKeys(entry, index > 0, khmerSenseKeys)),
  );
  return [...groupBy(rows, (row) => row.key)]
    .sort(([keyA], [keyB]) => (keyA < keyB ? -1 : 1))
    .flatMap(([, keyRows]) => keyRows.sort(compareRelevance).slice(0, MAX_RESULTS));
}

/** Lists the prefixes, of `length` or more, that more than `maxRowCount` of `keys` start with. */
export function listFrequentPrefixes(keys: string[], maxRowCount: number, length = 1): string[] {
  const groups = groupBy(
    keys.filter((key) => key.length >= length),
    (key) => key.slice(0, length),
  );
  return [...groups]
    .filter(([, group]) => group.length > maxRowCount)
    .flatMap(([prefix, group]) => [
      prefix,
      ...listFrequentPrefixes(group, maxRowCount, length + 1),
    ]);
}
