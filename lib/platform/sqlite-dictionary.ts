import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";
import type { DictionaryDatabase, SqlParameters } from "@/lib/catalog/database";
import { logError } from "@/lib/log";

/** Opens the local copy of the bundled database, copying it first if needed or `forceCopy`. */
export type DatabaseOpener = (options: { forceCopy: boolean }) => Promise<SQLiteDatabase>;

// Nothing else opens the file, so it need not be locked and checked for changes on each query.
const CONNECTION_PRAGMAS = "PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -4000";
const CORRUPTION_MESSAGE = /malformed|not a database|no such table/;

/** Opens the database on the first query, and copies it again if a query finds it corrupt. */
export function createSqliteDictionary(openDatabase: DatabaseOpener): DictionaryDatabase {
  const statements = new Map<string, SQLiteStatement>();
  let database: SQLiteDatabase | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  async function executeQuery(
    sql: string,
    parameters: SqlParameters,
    forceCopy: boolean,
  ): Promise<string> {
    if (!database) {
      database = await openDatabase({ forceCopy });
      await database.execAsync(CONNECTION_PRAGMAS);
    }
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    const row = await (await statement.executeAsync<{ json: string }>(parameters)).getFirstAsync();
    if (!row) throw new Error("The dictionary query returned no row");
    return row.json;
  }

  async function closeDatabase(): Promise<void> {
    const closing = database?.closeAsync();
    database = undefined;
    statements.clear();
    await closing;
  }

  async function executeWithRecovery(sql: string, parameters: SqlParameters): Promise<string> {
    try {
      return await executeQuery(sql, parameters, false);
    } catch (error) {
      if (!CORRUPTION_MESSAGE.test(String(error))) throw error;
      logError("Replacing the corrupt dictionary copy", error);
      await closeDatabase();
      return executeQuery(sql, parameters, true);
    }
  }

  return {
    // Queries are serialized, because a prepared statement has a single cursor.
    selectJson(sql, parameters) {
      const result = queue.then(() => executeWithRecovery(sql, parameters));
      queue = result.catch(() => undefined);
      return result;
    },
  };
}
