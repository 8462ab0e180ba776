import {
  type DictionaryDatabase,
  parseSummaryRow,
  selectRows,
  SUMMARY_ROW_SQL,
  type SummaryRow,
} from "./database";
import type { DictEntry, EntrySummary } from "./entry";

type EntryRow = [SummaryRow, Omit<DictEntry, keyof EntrySummary>];

const ENTRIES_SQL = `
  SELECT json_array(${SUMMARY_ROW_SQL}, json_object(
    'ipa', ipa, 'plural', plural, 'feminine', feminine,
    'tags', json(tags), 'relatedIds', json(related_ids),
    'examples', json((
      SELECT json_group_array(
        json_object('id', example.id, 'entryId', entry.id, 'fr', example.fr, 'km', example.km))
      FROM example WHERE example.id BETWEEN first_example_id AND last_example_id))
  )) AS item
  FROM json_each($ids) AS requested
  CROSS JOIN entry ON entry.id = requested.value
  JOIN entry_detail ON entry_detail.id = entry.id`;

/** Returns the entries in the order of `ids`, omitting unknown ids. */
export async function getEntries(
  database: DictionaryDatabase,
  ids: number[],
): Promise<DictEntry[]> {
  const rows = await selectRows<EntryRow>(database, ENTRIES_SQL, { $ids: JSON.stringify(ids) });
  return rows.map(([summary, detail]) => ({ ...parseSummaryRow(summary), ...detail }));
}

export async function getEntry(
  database: DictionaryDatabase,
  id: number,
): Promise<DictEntry | null> {
  return (await getEntries(database, [id])).at(0) ?? null;
}

// The first row of a ranked headword has its original rank as its id.
const COMMON_ENTRY_IDS_SQL = `SELECT id AS item FROM entry JOIN entry_detail USING (id)
  WHERE id <= 1200 AND pos IN ('n', 'v', 'adj') AND tags = '[]'`;

/** Lists the most frequent untagged nouns, verbs and adjectives. */
export function listCommonEntryIds(database: DictionaryDatabase): Promise<number[]> {
  return selectRows<number>(database, COMMON_ENTRY_IDS_SQL);
}
