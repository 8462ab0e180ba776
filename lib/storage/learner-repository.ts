import { str as computeCrc32 } from "crc-32";
import { createRange } from "@/lib/collections";
import type { KeyValueStore } from "./key-value-store";
import { createEmptyLearnerData, type LearnerData, TABLE_NAMES, type TableName } from "./schema";
import { deserializeData, serializeData, type SerializedData } from "./serialized-data";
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

/** Part of the stored format. Hashes only the last characters, since it runs for every row on a save. */
function getShardIndex(rowKey: string): number {
  const end = rowKey.length;
  return (
    (rowKey.charCodeAt(end - 3) * 100 +
      rowKey.charCodeAt(end - 2) * 10 +
      rowKey.charCodeAt(end - 1)) %
    SHARD_COUNT
  );
}

/** Stores learner data under `<generation>/<table>[/<shard>]`, one JSON envelope per key. */
export class LearnerRepository {
  private generation: number;
  private readonly unsavedTables = new Map<TableName, unknown>();

  constructor(private readonly store: KeyValueStore) {
    this.generation = Number(store.getString(GENERATION_KEY) ?? 0);
  }

  /** Copies each unreadable value to a quarantine key, which is never overwritten or removed. */
  loadData(onQuarantine: (storageKey: string) => void): LearnerData {
    const data: Record<TableName, unknown> = serializeData(createEmptyLearnerData());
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
        (data[table] as unknown[]).push(...(decoded.data as unknown[]));
      } else {
        data[table] = decoded.data;
      }
    }
    return deserializeData(data as SerializedData);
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
    const shards = changedRowKeys?.map(getShardIndex) ?? createRange(SHARD_COUNT);
    const rowsByShard = new Map(shards.map((shard): [number, unknown[]] => [shard, []]));
    const rows = data as Rows;
    for (const rowKey in rows) rowsByShard.get(getShardIndex(rowKey))?.push(rows[rowKey]);
    for (const [shard, shardRows] of rowsByShard) {
      if (shardRows.length > 0) this.store.set(`${tableKey}/${shard}`, encodeValue(shardRows));
      else this.store.remove(`${tableKey}/${shard}`);
    }
  }

  private listStorageKeys(generation: number): string[] {
    return this.store.getAllKeys().filter((storageKey) => storageKey.startsWith(`${generation}/`));
  }

  private removeGeneration(generation: number): void {
    for (const storageKey of this.listStorageKeys(generation)) {
      this.store.remove(storageKey);
    }
  }
}
