import { str as computeCrc32 } from "crc-32";
import type { KeyValueStore } from "./key-value-store";
import { createEmptyLearnerData, type LearnerData, TABLE_NAMES, type TableName } from "./schema";
import { decodeValue, encodeValue } from "./stored-value";

type Rows = Record<string, unknown>;

const GENERATION_KEY = "generation";
const QUARANTINE_PREFIX = "quarantine/";
const SHARD_COUNT = 64;
/** Split over `SHARD_COUNT` values each, so that saving one row does not rewrite them all. */
const SHARDED_TABLES: TableName[] = ["cards", "days"];

function hashText(text: string): number {
  return computeCrc32(text) >>> 0;
}

/** Stores learner data under `<generation>/<table>[/<shard>]`, one JSON envelope per key. */
export class LearnerRepository {
  private generation: number;
  private readonly unsavedTables = new Map<TableName, unknown>();
  private readonly rowKeysByStorageKey = new Map<string, Set<string>>();

  constructor(private readonly store: KeyValueStore) {
    this.generation = Number(store.getString(GENERATION_KEY) ?? 0);
  }

  /** Copies each unreadable value to a quarantine key, which is never overwritten or removed. */
  loadData(onQuarantine: (storageKey: string) => void): LearnerData {
    const data: Record<TableName, unknown> = createEmptyLearnerData();
    for (const storageKey of this.listStorageKeys(this.generation)) {
      const table = TABLE_NAMES.find((name) => name === storageKey.split("/")[1]);
      if (!table) continue;
      const text = this.store.getString(storageKey) ?? "";
      const decoded = decodeValue(table, text);
      if (!decoded.isLossless) {
        this.store.set(`${QUARANTINE_PREFIX}${storageKey}/${hashText(text)}`, text);
        this.store.set(storageKey, encodeValue(decoded.data));
        onQuarantine(storageKey);
      }
      if (SHARDED_TABLES.includes(table)) {
        Object.assign(data[table] as Rows, decoded.data);
        this.rowKeysByStorageKey.set(storageKey, new Set(Object.keys(decoded.data as Rows)));
      } else {
        data[table] = decoded.data;
      }
    }
    return data as LearnerData;
  }

  /** With `changedRowKeys`, a sharded table rewrites only the shards that hold those rows. */
  saveTable(table: TableName, data: unknown, changedRowKeys?: string[]): void {
    const hasUnsavedRows = this.unsavedTables.has(table);
    this.unsavedTables.set(table, data);
    this.writeTable(this.generation, table, data, hasUnsavedRows ? undefined : changedRowKeys);
    this.unsavedTables.delete(table);
  }

  /** Rewrites the tables whose last save threw. */
  retryFailedSaves(): void {
    for (const [table, data] of this.unsavedTables) this.saveTable(table, data);
  }

  /** Atomic: the data is written as a new generation, which a single write then activates. */
  replaceData(data: LearnerData): void {
    const previousGeneration = this.generation;
    const nextGeneration = previousGeneration + 1;
    this.removeGeneration(nextGeneration);
    try {
      for (const table of TABLE_NAMES) this.writeTable(nextGeneration, table, data[table]);
      this.store.set(GENERATION_KEY, String(nextGeneration));
    } catch (error) {
      this.removeGeneration(nextGeneration);
      throw error;
    }
    this.generation = nextGeneration;
    this.unsavedTables.clear();
    this.removeGeneration(previousGeneration);
  }

  private writeTable(
    generation: number,
    table: TableName,
    data: unknown,
    changedRowKeys?: string[],
  ): void {
    const tableKey = `${generation}/${table}`;
    if (!SHARDED_TABLES.includes(table)) {
      this.store.set(tableKey, encodeValue(data));
      return;
    }
    const rows = data as Rows;
    this.writeShards(
      tableKey,
      rows,
      changedRowKeys ?? [...this.listRowKeys(tableKey), ...Object.keys(rows)],
    );
  }

  private writeShards(tableKey: string, rows: Rows, changedRowKeys: string[]): void {
    const changedShards = new Map<string, Set<string>>();
    for (const rowKey of changedRowKeys) {
      const storageKey = `${tableKey}/${hashText(rowKey) % SHARD_COUNT}`;
      const rowKeys = this.rowKeysByStorageKey.get(storageKey) ?? new Set();
      this.rowKeysByStorageKey.set(storageKey, rowKeys.add(rowKey));
      changedShards.set(storageKey, rowKeys);
    }
    for (const [storageKey, rowKeys] of changedShards) {
      // A deleted row is undefined, which JSON omits.
      const shard = Object.fromEntries(Array.from(rowKeys, (rowKey) => [rowKey, rows[rowKey]]));
      this.store.set(storageKey, encodeValue(shard));
    }
  }

  private listRowKeys(tableKey: string): string[] {
    return [...this.rowKeysByStorageKey]
      .filter(([storageKey]) => storageKey.startsWith(`${tableKey}/`))
      .flatMap(([, rowKeys]) => [...rowKeys]);
  }

  private listStorageKeys(generation: number): string[] {
    return this.store.getAllKeys().filter((storageKey) => storageKey.startsWith(`${generation}/`));
  }

  private removeGeneration(generation: number): void {
    for (const storageKey of this.listStorageKeys(generation)) {
      this.store.remove(storageKey);
      this.rowKeysByStorageKey.delete(storageKey);
    }
  }
}
