import type { EntrySummary, Gender, PartOfSpeech } from "./entry";

export type SqlParameters = Record<`$${string}`, string | number>;

export type DictionaryDatabase = {
  /**
   * Runs a statement that selects one value, aliased `json`. Aggregating the rows in SQLite
   * is faster than transferring them one by one from native code.
   */
  selectJson: (sql: string, parameters: SqlParameters) => Promise<string>;
};

/** Runs `sql`, which selects one JSON column aliased `item`, and returns the parsed rows. */
export async function selectRows<Row>(
  database: DictionaryDatabase,
  sql: string,
  parameters: SqlParameters = {},
): Promise<Row[]> {
  const aggregate = `SELECT '[' || coalesce(group_concat(item), '') || ']' AS json FROM (${sql})`;
  return JSON.parse(await database.selectJson(aggregate, parameters)) as Row[];
}

export type SummaryRow = [number, string, PartOfSpeech, Gender, string, number, string, string];

export const SUMMARY_ROW_SQL =
  "json_array(entry.id, headword, pos, gender, article, rank, entry.km, entry.en)";

export function parseSummaryRow(row: SummaryRow): EntrySummary {
  const [id, headword, pos, gender, article, rank, km, en] = row;
  return {
    id,
    headword,
    pos,
    gender,
    article,
    rank,
    sensesKm: km.split("|"),
    sensesEn: en.split("|"),
  };
}
