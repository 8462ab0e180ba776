import { dedupeBy } from "@/lib/collections";
import { toSpellingKey } from "@/lib/language/french";
import { toSearchKey } from "@/lib/language/search-key";
import { listSingleEdits } from "@/lib/language/single-edits";
import {
  type DictionaryDatabase,
  parseSummaryRow,
  selectRows,
  SUMMARY_ROW_SQL,
  type SummaryRow,
} from "./database";
import { type EntrySummary, type InflectedForm, INFLECTIONS } from "./entry";
import { buildRankingSql, MAX_RESULTS, PREFIX_UPPER_BOUND_SQL, TIER, TIER_SIZE } from "./ranking";

export type SearchHit = { entry: EntrySummary; matchedForm?: InflectedForm };
export type SearchResult = { hits: SearchHit[]; isNearMiss: boolean };

type ScoredHit = SearchHit & { score: number };
type HitRow = [SummaryRow, score: number, form: string | null, inflectionIndex: number];

const NEAR_MISS_KEY_LENGTH = { min: 3, max: 24 };
const LEADING_FUNCTION_WORDS =
  /^(?:(?:[cdjlmnst]|qu|jusqu|lorsqu|puisqu|le|la|les|un|une|des|du|de|je|tu|ils?|elles?|on|nous|vous|me|te|se|to|the) )+/;

const FORM_HIT_SQL = `SELECT entry_id, ${TIER.inflectedForm * TIER_SIZE} + rank,
  iif(spelling = '', key, spelling), inflection FROM form JOIN entry ON entry.id = entry_id`;

function buildHitSql(hitsSql: string): string {
  return `WITH hit(entry_id, score, form, inflection) AS (${hitsSql})
    SELECT json_array(${SUMMARY_ROW_SQL}, score, form, inflection) AS item
    FROM hit CROSS JOIN entry ON entry.id = hit.entry_id`;
}

// A precomputed prefix gets an empty key range, so no query ranks more than a few hundred keys.
const SEARCH_SQL = buildHitSql(`
  SELECT entry_id, score, NULL, 0 FROM prefix_result WHERE prefix = $key
  UNION ALL SELECT entry_id, score, NULL, 0 FROM (${buildRankingSql(
    `iif(EXISTS (SELECT 1 FROM prefix_result WHERE prefix = $key), $key, ${PREFIX_UPPER_BOUND_SQL})`,
  )})
  UNION ALL ${FORM_HIT_SQL} WHERE key = $key`);

const FORM_PREFIX_SQL = buildHitSql(
  `${FORM_HIT_SQL} WHERE key > $key AND key < ${PREFIX_UPPER_BOUND_SQL} LIMIT ${MAX_RESULTS}`,
);

const NEAR_MISS_SQL = buildHitSql(`
  SELECT entry_id, tier * ${TIER_SIZE} + weight, NULL, 0 FROM search_key
  WHERE key IN (SELECT value FROM json_each($keys)) AND tier <= ${TIER.wholeSense}
  UNION ALL ${FORM_HIT_SQL} WHERE key IN (SELECT value FROM json_each($keys))
  ORDER BY 2 LIMIT ${MAX_RESULTS}`);

function parseHitRow([summary, score, form, inflectionIndex]: HitRow): ScoredHit {
  const entry = parseSummaryRow(summary);
  if (form === null) return { entry, score };
  return { entry, score, matchedForm: { text: form, inflection: INFLECTIONS[inflectionIndex] } };
}

/** Keys ignore accents, so the typed accents decide between hits with the same key. */
function adjustScoreForAccents(hit: ScoredHit, spelling: string): ScoredHit {
  if (hit.matchedForm) {
    const isExact = toSpellingKey(hit.matchedForm.text) === spelling;
    return isExact ? hit : { ...hit, score: hit.score + TIER_SIZE / 2 };
  }
  const isHeadword = Math.floor(hit.score / TIER_SIZE) === TIER.headword;
  const isExact = isHeadword && toSpellingKey(hit.entry.headword) === spelling;
  return isExact ? { ...hit, score: TIER.exactHeadword * TIER_SIZE + hit.entry.rank } : hit;
}

async function findHits(database: DictionaryDatabase, query: string): Promise<ScoredHit[]> {
  const rows = await selectRows<HitRow>(database, SEARCH_SQL, { $key: toSearchKey(query) });
  const spelling = toSpellingKey(query);
  return rows.map((row) => adjustScoreForAccents(parseHitRow(row), spelling));
}

/** Finds `hôpital` for `l'hôpital`. These hits rank after the inflected forms. */
async function findHitsWithoutFunctionWords(
  database: DictionaryDatabase,
  query: string,
): Promise<ScoredHit[]> {
  const spelling = toSpellingKey(query);
  const remainder = spelling.replace(LEADING_FUNCTION_WORDS, "");
  if (remainder === spelling) return [];
  const hits = rankHits(await findHits(database, remainder));
  return hits.map((hit, index) => ({
    ...hit,
    score: Math.max(hit.score, TIER.wholeSense * TIER_SIZE - MAX_RESULTS + index),
  }));
}

async function findNearMisses(database: DictionaryDatabase, key: string): Promise<ScoredHit[]> {
  if (key.length < NEAR_MISS_KEY_LENGTH.min || key.length > NEAR_MISS_KEY_LENGTH.max) return [];
  const $keys = JSON.stringify(listSingleEdits(key));
  return (await selectRows<HitRow>(database, NEAR_MISS_SQL, { $keys })).map(parseHitRow);
}

function rankHits(hits: ScoredHit[]): ScoredHit[] {
  const sorted = [...hits].sort((a, b) => a.score - b.score || a.entry.id - b.entry.id);
  return dedupeBy(sorted, (hit) => hit.entry.id).slice(0, MAX_RESULTS);
}

/** Searches French headwords and forms, and Khmer and English senses, best match first. */
export async function searchDictionary(
  database: DictionaryDatabase,
  query: string,
): Promise<SearchResult> {
  const key = toSearchKey(query);
  if (key === "") return { hits: [], isNearMiss: false };

  const hits = [
    ...(await findHits(database, query)),
    ...(await findHitsWithoutFunctionWords(database, query)),
  ];
  if (hits.length > 0) return { hits: rankHits(hits), isNearMiss: false };

  const formRows = await selectRows<HitRow>(database, FORM_PREFIX_SQL, { $key: key });
  if (formRows.length > 0) return { hits: rankHits(formRows.map(parseHitRow)), isNearMiss: false };

  const nearMisses = await findNearMisses(database, key);
  return { hits: rankHits(nearMisses), isNearMiss: nearMisses.length > 0 };
}
