import type { TableName } from "./schema";

/** Converts the serialized tables that changed. Cards and days may be passed one shard at a time. */
export type Migration = Partial<Record<TableName, (data: unknown) => unknown>>;

/** `MIGRATIONS[n - 1]` converts format version n to n + 1. Append only. */
const MIGRATIONS: Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateTable(
  table: TableName,
  data: unknown,
  fromVersion: number,
  migrations = MIGRATIONS,
): unknown {
  return migrations.slice(fromVersion - 1).reduce((current, migration) => {
    const convertTable = migration[table];
    return convertTable ? convertTable(current) : current;
  }, data);
}
