import { readFileSync } from "node:fs";
import path from "node:path";
import initSqlJs, { type Statement } from "sql.js";
import type { DictionaryDatabase } from "@/lib/catalog/database";

const DATABASE_PATH = path.resolve(__dirname, "../generated/dictionary.db");

/** Opens the built dictionary in Node. Each process has an in-memory copy, so none locks the file. */
export async function openNodeDictionary(): Promise<DictionaryDatabase> {
  const database = new (await initSqlJs()).Database(readFileSync(DATABASE_PATH));
  const statements = new Map<string, Statement>();
  return {
    selectJson(sql, parameters) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return Promise.resolve(statement.get(parameters)[0] as string);
    },
  };
}
