import { readFileSync } from "node:fs";
import path from "node:path";
import initSqlJs, { type Statement } from "sql.js";
import type { DictionaryDatabase } from "@/lib/catalog/database";

const DATABASE_PATH = path.resolve(__dirname, "../generated/dictionary.db");
const PAGE_CACHE_KIB = 20_000;

/** Opens the built dictionary in Node. Each process has an in-memory copy, so none locks the file. */
export async function openNodeDictionary(): Promise<DictionaryDatabase> {
  const database = new (await initSqlJs()).Database(readFileSync(DATABASE_PATH));
  database.run(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  const statements = new Map<string, Statement>();
  return {
    selectJson(sql, parameters) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return Promise.resolve(statement.get(parameters)[0] as string);
    },
  };
}
