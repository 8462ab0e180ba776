import { dedupeBy, groupBy } from "@/lib/collections";
import { removeAccents, toSpellingKey, type WordSpan } from "@/lib/language/french";
import { REFLEXIVE_PREFIX } from "@/lib/language/verb-forms";
import {
  type DictionaryDatabase,
  parseSummaryRow,
  selectRows,
  SUMMARY_ROW_SQL,
  type SummaryRow,
} from "./database";
import { INFLECTIONS } from "./entry";
import { TIER } from "./ranking";
import { computeReadingCost, isClitic } from "./reading-cost";
import type { SearchHit } from "./search";

/** A dictionary analysis of a displayed word, or of an expression that includes it. */
export type Reading = SearchHit & { firstWordIndex: number; lastWordIndex: number };

/** A part of a displayed word between apostrophes and hyphens. */
type Token = { spelling: string; wordIndex: number; clauseIndex: number };
type TokenRange = {
  tokens: Token[];
  spelling: string;
  key: string;
  before: string[];
  after: string[];
};
type ReadingRow = [key: string, SummaryRow, form: string | null, inflectionIndex: number];

const MAX_EXPRESSION_TOKENS = 6;
const CONTEXT_TOKEN_COUNT = 3;
const RARE_IDIOM_RANK = 14_000;

const READINGS_SQL = `
  WITH requested(key) AS (SELECT value FROM json_each($keys))
  SELECT json_array(key, ${SUMMARY_ROW_SQL}, NULL, 0) AS item
  FROM search_key CROSS JOIN entry ON entry.id = entry_id
  WHERE key IN requested AND tier = ${TIER.headword}
  UNION ALL
  SELECT json_array(key, ${SUMMARY_ROW_SQL}, iif(spelling = '', key, spelling), inflection)
  FROM form CROSS JOIN entry ON entry.id = entry_id WHERE key IN requested`;

function tokenizeWords(text: string, words: WordSpan[]): Token[] {
  let clauseIndex = 0;
  return words.flatMap((word, wordIndex) => {
    const separator = wordIndex > 0 ? text.slice(words[wordIndex - 1].end, word.start) : "";
    if (separator.trim() !== "") clauseIndex++;
    return toSpellingKey(word.text)
      .split(" ")
      .map((spelling) => ({ spelling, wordIndex, clauseIndex }));
  });
}

/** Lists every run of tokens that could be an entry. No run crosses punctuation. */
function listTokenRanges(tokens: Token[]): TokenRange[] {
  const ranges: TokenRange[] = [];
  for (const clause of groupBy(tokens, (token) => token.clauseIndex).values()) {
    const spellings = clause.map((token) => token.spelling);
    for (let start = 0; start < clause.length; start++) {
      const maxEnd = Math.min(clause.length, start + MAX_EXPRESSION_TOKENS);
      for (let end = start + 1; end <= maxEnd; end++) {
        const spelling = spellings.slice(start, end).join(" ");
        ranges.push({
          tokens: clause.slice(start, end),
          spelling,
          key: removeAccents(spelling),
          before: spellings.slice(Math.max(0, start - CONTEXT_TOKEN_COUNT), start),
          after: spellings.slice(end, end + CONTEXT_TOKEN_COUNT),
        });
      }
    }
  }
  return ranges;
}

/** Accents must match when some reading has the typed ones, so `a` is not read as `à`. */
function parseReadings(range: TokenRange, rows: ReadingRow[]): Reading[] {
  const readings = rows.map(([, summary, form, inflectionIndex]): Reading => ({
    entry: parseSummaryRow(summary),
    matchedForm:
      form === null ? undefined : { text: form, inflection: INFLECTIONS[inflectionIndex] },
    firstWordIndex: range.tokens[0].wordIndex,
    lastWordIndex: range.tokens[range.tokens.length - 1].wordIndex,
  }));
  const exactReadings = readings.filter(
    ({ entry, matchedForm }) =>
      toSpellingKey(matchedForm?.text ?? entry.headword) === range.spelling,
  );
  const isAccentedExpression = range.tokens.length > 1 && range.spelling !== range.key;
  return exactReadings.length > 0 || isAccentedExpression ? exactReadings : readings;
}

/** Longer matches go first, except that two words often spell a rare idiom by chance (la ferme). */
function computePriority(
  { entry, firstWordIndex, lastWordIndex }: Reading,
  range: TokenRange,
): number {
  const isTwoWords = range.tokens.length === 2 && firstWordIndex < lastWordIndex;
  const isIdiom =
    entry.pos !== "n" && entry.pos !== "place" && !REFLEXIVE_PREFIX.test(entry.headword);
  if (isTwoWords && isIdiom && entry.rank > RARE_IDIOM_RANK) return -1;
  return isClitic(range.spelling) ? 0 : range.tokens.length;
}

/** Returns the readings of each of `words`: longest expression first, then by context. */
export async function findAllReadings(
  database: DictionaryDatabase,
  text: string,
  words: WordSpan[],
): Promise<Reading[][]> {
  const ranges = listTokenRanges(tokenizeWords(text, words));
  const $keys = JSON.stringify([...new Set(ranges.map((range) => range.key))]);
  const rowsByKey = groupBy(
    await selectRows<ReadingRow>(database, READINGS_SQL, { $keys }),
    ([key]) => key,
  );

  const rankedReadings = ranges
    .flatMap((range) =>
      parseReadings(range, rowsByKey.get(range.key) ?? []).map((reading) => ({
        reading,
        priority: computePriority(reading, range),
        cost: computeReadingCost(reading, range),
      })),
    )
    .sort(
      (a, b) =>
        b.priority - a.priority || a.cost - b.cost || a.reading.entry.id - b.reading.entry.id,
    );

  const readingsByWord = words.map((): Reading[] => []);
  for (const { reading } of rankedReadings) {
    for (let index = reading.firstWordIndex; index <= reading.lastWordIndex; index++) {
      readingsByWord[index].push(reading);
    }
  }
  return readingsByWord.map((readings) => dedupeBy(readings, ({ entry }) => entry.id));
}

/** Returns the readings of `words[wordIndex]`, analysing only its neighbours. */
export async function findWordReadings(
  database: DictionaryDatabase,
  text: string,
  words: WordSpan[],
  wordIndex: number,
): Promise<SearchHit[]> {
  const start = Math.max(0, wordIndex - MAX_EXPRESSION_TOKENS + 1);
  const neighbours = words.slice(start, wordIndex + MAX_EXPRESSION_TOKENS);
  return (await findAllReadings(database, text, neighbours))[wordIndex - start];
}
