import * as v from "valibot";
import { envelopeSchema } from "@/lib/storage/stored-value";
import { FORMAT_VERSION, migrateTable } from "@/lib/storage/migrations";
import type { PickedFile } from "@/lib/platform/types";
import { type LearnerData, learnerDataSchema, TABLE_NAMES, toCardKey } from "@/lib/storage/schema";

export type Backup = { exportedAt: number; data: LearnerData };
export type BackupRejection = "oversized" | "damaged" | "foreign" | "newer";
export type BackupReadResult = { backup: Backup } | { rejection: BackupRejection };

export const MAX_BACKUP_BYTES = 20 * 1024 * 1024;
const FORMAT_NAME = "spean-backup";

const headerSchema = v.object({ format: v.literal(FORMAT_NAME) });
const versionSchema = v.pick(envelopeSchema, ["version"]);
const fileSchema = v.object({
  ...versionSchema.entries,
  exportedAt: v.pipe(v.string(), v.isoTimestamp()),
  data: v.record(v.string(), v.unknown()),
});

export function serializeBackup({ exportedAt, data }: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    data,
  });
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

/** Rows are looked up by key, so a row stored under another key could never be updated. */
function hasConsistentKeys({ cards, days, lessons }: LearnerData): boolean {
  return (
    Object.entries(cards).every(([key, card]) => key === toCardKey(card)) &&
    Object.entries(days).every(([key, day]) => key === day.date) &&
    Object.entries(lessons).every(([key, progress]) => key === progress.lessonId)
  );
}

export function parseBackup(text: string): BackupReadResult {
  const json = parseJson(text);
  if (!v.is(headerSchema, json))
    return { rejection: text.includes(FORMAT_NAME) ? "damaged" : "foreign" };
  if (v.is(versionSchema, json) && json.version > FORMAT_VERSION) return { rejection: "newer" };
  try {
    const file = v.parse(fileSchema, json);
    const tables = TABLE_NAMES.map((table) => [
      table,
      migrateTable(table, file.data[table], file.version),
    ]);
    const data = v.parse(
      v.pipe(learnerDataSchema, v.check(hasConsistentKeys)),
      Object.fromEntries(tables),
    );
    return { backup: { exportedAt: Date.parse(file.exportedAt), data } };
  } catch {
    return { rejection: "damaged" };
  }
}

export async function readBackupFile(file: PickedFile): Promise<BackupReadResult> {
  return file.byteLength > MAX_BACKUP_BYTES
    ? { rejection: "oversized" }
    : parseBackup(await file.readText());
}
