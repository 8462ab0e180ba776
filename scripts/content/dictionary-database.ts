import initSqlJs, { type Database, type SqlValue } from "sql.js";
import { type InflectedForm, INFLECTIONS } from "@/lib/catalog/entry";
import type { Lesson } from "@/lib/catalog/lesson";
import { buildRankingSql, PREFIX_UPPER_BOUND_SQL } from "@/lib/catalog/ranking";
import { hashSentence } from "@/lib/catalog/sentences";
import { groupBy } from "@/lib/collections";
import { toLatinKey } from "@/lib/language/french";
import { listEntryForms, selectDisplayedForms } from "./entry-forms";
import type { SourceEntry } from "./lexicon-source";
import { buildSearchKeys, listFrequentPrefixes } from "./search-keys";
import { loadFrenchSpellChecker } from "./spell-checker";
import { loadWordInflector } from "./word-inflector";

type InflectedEntry = SourceEntry & {
  forms: InflectedForm[];
  plural: string | null;
  feminine: string | null;
};

/** A prefix with more keys than this has its results precomputed. */
const MAX_RANKED_KEYS = 120;

const SCHEMA_SQL = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = OFF;
  PRAGMA cache_size = -200000;
  CREATE TABLE entry (id INTEGER PRIMARY KEY, headword TEXT, pos TEXT, gender TEXT, article TEXT,
    rank INTEGER, km TEXT, en TEXT);
  CREATE TABLE entry_detail (id INTEGER PRIMARY KEY, ipa TEXT, plural TEXT, feminine TEXT,
    tags TEXT, related_ids TEXT, first_example_id INTEGER, last_example_id INTEGER);
  CREATE TABLE example (id INTEGER PRIMARY KEY, fr TEXT, km TEXT);
  CREATE TABLE example_hash (hash INTEGER, example_id INTEGER,
    PRIMARY KEY (hash, example_id)) WITHOUT ROWID;
  CREATE TABLE phrase (id TEXT, fr TEXT, km TEXT, fr_hash INTEGER, km_hash INTEGER);
  CREATE INDEX phrase_fr_hash ON phrase (fr_hash);
  CREATE INDEX phrase_km_hash ON phrase (km_hash);
  -- spelling is empty when it equals key.
  CREATE TABLE form (key TEXT, entry_id INTEGER, spelling TEXT, inflection INTEGER,
    PRIMARY KEY (key, entry_id, spelling)) WITHOUT ROWID;
  CREATE TABLE search_key (key TEXT, entry_id INTEGER, tier INTEGER, weight INTEGER,
    PRIMARY KEY (key, entry_id)) WITHOUT ROWID;
  CREATE TABLE prefix_result (prefix TEXT, entry_id INTEGER, score INTEGER,
    PRIMARY KEY (prefix, entry_id)) WITHOUT ROWID;`;

function insertRows(database: Database, table: string, rows: SqlValue[][]): void {
  const placeholders = rows[0].map(() => "?").join();
  const statement = database.prepare(`INSERT INTO ${table} VALUES (${placeholders})`);
  for (const row of rows) statement.run(row);
  statement.free();
}

async function inflectEntries(entries: SourceEntry[]): Promise<InflectedEntry[]> {
  const [inflectWord, checkSpelling] = await Promise.all([
    loadWordInflector(),
    loadFrenchSpellChecker(),
  ]);
  return entries.map((entry) => {
    const forms = listEntryForms(entry, inflectWord);
    return { ...entry, forms, ...selectDisplayedForms(entry, forms, checkSpelling) };
  });
}

function insertEntries(database: Database, entries: InflectedEntry[]): void {
  const entriesByHeadword = groupBy(entries, (entry) => entry.headword);
  function resolveRelatedIds(entry: SourceEntry): number[] {
    return entry.relatedHeadwords.flatMap(
      (headword) => entriesByHeadword.get(headword)?.[0].id ?? [],
    );
  }

  insertRows(
    database,
    "entry",
    entries.map((entry) => [
      entry.id,
      entry.headword,
      entry.pos,
      entry.gender,
      entry.article,
      entry.rank,
      entry.sensesKm.join("|"),
      entry.sensesEn.join("|"),
    ]),
  );
  insertRows(
    database,
    "entry_detail",
    entries.map((entry) => [
      entry.id,
      entry.ipa,
      entry.plural,
      entry.feminine,
      JSON.stringify(entry.tags),
      JSON.stringify(resolveRelatedIds(entry)),
      entry.examples[0].id,
      entry.examples[entry.examples.length - 1].id,
    ]),
  );
  insertRows(
    database,
    "form",
    entries.flatMap((entry) =>
      entry.forms.map(({ text, inflection }) => {
        const key = toLatinKey(text);
        return [key, entry.id, text === key ? "" : text, INFLECTIONS.indexOf(inflection)];
      }),
    ),
  );
}

function insertSentences(database: Database, entries: SourceEntry[], lessons: Lesson[]): void {
  const examples = entries.flatMap((entry) => entry.examples);
  const phrases = lessons.flatMap((lesson) => [...lesson.phrases, ...lesson.keywords]);
  insertRows(
    database,
    "example",
    examples.map(({ id, fr, km }) => [id, fr, km]),
  );
  insertRows(
    database,
    "example_hash",
    examples.flatMap(({ id, fr, km }) => [fr, km].map((text) => [hashSentence(text), id])),
  );
  insertRows(
    database,
    "phrase",
    phrases.map(({ id, fr, km }) => [id, fr, km, hashSentence(fr), hashSentence(km)]),
  );
}

function insertSearchIndex(database: Database, entries: SourceEntry[]): void {
  const rows = buildSearchKeys(entries);
  insertRows(
    database,
    "search_key",
    rows.map((row) => [row.key, row.entryId, row.tier, row.weight]),
  );
  const statement = database.prepare(
    `INSERT INTO prefix_result SELECT $key, * FROM (${buildRankingSql(PREFIX_UPPER_BOUND_SQL)})`,
  );
  const keys = rows.map((row) => row.key);
  for (const prefix of listFrequentPrefixes(keys, MAX_RANKED_KEYS)) statement.run({ $key: prefix });
  statement.free();
}

/** Returns the bytes of the read-only SQLite file that the app and the backend search. */
export async function buildDictionaryDatabase(
  entries: SourceEntry[],
  lessons: Lesson[],
  reportStep: (step: string) => void,
): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  database.run(`${SCHEMA_SQL} BEGIN;`);
  reportStep("inflecting entries");
  insertEntries(database, await inflectEntries(entries));
  reportStep("indexing sentences");
  insertSentences(database, entries, lessons);
  reportStep("indexing search keys");
  insertSearchIndex(database, entries);
  database.run("COMMIT; VACUUM;");
  return database.export();
}
