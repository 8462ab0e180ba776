import * as v from "valibot";
import { envelopeSchema } from "@/lib/storage/stored-value";
import { FORMAT_VERSION, migrateTable } from "@/lib/storage/migrations";
import type { PickedFile } from "@/lib/platform/types";
import { type LearnerData, TABLE_NAMES } from "@/lib/storage/schema";
import {
  deserializeData,
  serializeData,
  serializedDataSchema,
} from "@/lib/storage/serialized-data";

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
    data: serializeData(data),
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
    const data = deserializeData(v.parse(serializedDataSchema, Object.fromEntries(tables)));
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
