import { groupBy } from "@/lib/collections";
import { normalizeKhmerClusters, splitKhmerClusters, toKhmerKey } from "@/lib/language/khmer";
import {
  type DictionaryDatabase,
  parseSummaryRow,
  selectRows,
  SUMMARY_ROW_SQL,
  type SummaryRow,
} from "./database";
import type { EntrySummary } from "./entry";
import { TIER } from "./ranking";

/** A word of a text with its entries, best first. `entries` is empty for an unknown word. */
export type GlossedWord = { text: string; entries: EntrySummary[] };

type Segment = { text: string; key: string; clusterCount: number };
type Segmentation = { cost: number; segments: Segment[] };

const MAX_WORD_CLUSTERS = 8;
const MAX_ENTRIES_PER_WORD = 3;
const UNKNOWN_CLUSTER_COST = 3;

const WHOLE_SENSE_SQL = `
  SELECT json_array(search_key.key, weight, ${SUMMARY_ROW_SQL}) AS item
  FROM json_each($keys) AS requested
  CROSS JOIN search_key ON search_key.key = requested.value AND tier = ${TIER.wholeSense}
  CROSS JOIN entry ON entry.id = entry_id`;

const KNOWN_KEYS_SQL = `
  SELECT json_quote(value) AS item FROM json_each($keys) AS requested
  WHERE EXISTS (
    SELECT 1 FROM search_key WHERE search_key.key = requested.value AND tier = ${TIER.wholeSense})`;

/** For each cluster index, lists the segments that start there, shortest first. */
function listCandidateSegments(run: string): Segment[][] {
  const clusters = splitKhmerClusters(run);
  const clusterKeys = clusters.map(toKhmerKey);
  // Keys can be concatenated unless the run has an alternative spelling that spans clusters.
  const canJoinKeys = clusterKeys.join("") === toKhmerKey(run);
  return clusters.map((_, start) =>
    clusters.slice(start, start + MAX_WORD_CLUSTERS).map((_, offset) => {
      const end = start + offset + 1;
      const text = clusters.slice(start, end).join("");
      const key = canJoinKeys ? clusterKeys.slice(start, end).join("") : toKhmerKey(text);
      return { text, key, clusterCount: offset + 1 };
    }),
  );
}

/** Dynamic programming: the segmentation with the fewest words and unknown clusters. */
function selectSegments(candidates: Segment[][], isKnown: (key: string) => boolean): Segment[] {
  const bestFromIndex: Segmentation[] = [];
  bestFromIndex[candidates.length] = { cost: 0, segments: [] };
  for (let start = candidates.length - 1; start >= 0; start--) {
    const options = candidates[start]
      .filter((segment) => isKnown(segment.key) || segment.clusterCount === 1)
      .map((segment) => {
        const rest = bestFromIndex[start + segment.clusterCount];
        const cost = rest.cost + (isKnown(segment.key) ? 1 : UNKNOWN_CLUSTER_COST);
        return { cost, segments: [segment, ...rest.segments] };
      });
    bestFromIndex[start] = options.reduce((best, option) =>
      option.cost <= best.cost ? option : best,
    );
  }
  return bestFromIndex[0].segments;
}

function mergeUnknownWords(words: GlossedWord[]): GlossedWord[] {
  const merged: GlossedWord[] = [];
  for (const word of words) {
    const previous = merged.at(-1);
    if (previous?.entries.length === 0 && word.entries.length === 0) previous.text += word.text;
    else merged.push({ ...word });
  }
  return merged;
}

function serializeKeys(segments: Segment[]): string {
  return JSON.stringify([...new Set(segments.map(({ key }) => key))]);
}

/** Splits Khmer text by the dictionary's own senses, because Hermes has no `Intl.Segmenter`. */
export async function glossKhmerText(
  database: DictionaryDatabase,
  text: string,
): Promise<GlossedWord[]> {
  const runs = normalizeKhmerClusters(text).match(/[\u1780-\u17D3]+/g) ?? [];
  const candidatesByRun = runs.map(listCandidateSegments);
  const knownKeys = new Set(
    await selectRows<string>(database, KNOWN_KEYS_SQL, {
      $keys: serializeKeys(candidatesByRun.flat(2)),
    }),
  );
  const segmentsByRun = candidatesByRun.map((candidates) =>
    selectSegments(candidates, (key) => knownKeys.has(key)),
  );

  const rows = await selectRows<[string, number, SummaryRow]>(database, WHOLE_SENSE_SQL, {
    $keys: serializeKeys(segmentsByRun.flat()),
  });
  rows.sort(([, weightA], [, weightB]) => weightA - weightB);
  const rowsByKey = groupBy(rows, ([key]) => key);

  return segmentsByRun.flatMap((segments) => {
    const words = segments.map(({ text, key }) => ({
      text,
      entries: (rowsByKey.get(key) ?? [])
        .slice(0, MAX_ENTRIES_PER_WORD)
        .map(([, , summary]) => parseSummaryRow(summary)),
    }));
    return mergeUnknownWords(words);
  });
}
