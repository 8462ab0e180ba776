import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import {
  type ByteReader,
  encodePack,
  type PackedClip,
  readClipRecord,
  readPackIndex,
} from "@/lib/audio/pack-format";
import { getPatchName } from "@/lib/audio/pack-names";

export type ClipsByKey = Map<string, PackedClip>;

const EXTENSION = ".pack";

export function getPackPath(directory: string, packName: string): string {
  return path.join(directory, packName + EXTENSION);
}

export function listStoredPacks(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => relativePath.endsWith(EXTENSION))
    .map((relativePath) => relativePath.slice(0, -EXTENSION.length).replaceAll(path.sep, "/"));
}

/** Returns the intact clips of a file. Damaged ones are omitted, and so count as missing. */
export async function readPackFile(filePath: string): Promise<ClipsByKey> {
  const clips: ClipsByKey = new Map();
  if (!existsSync(filePath)) return clips;
  const bytes = readFileSync(filePath);
  const readBytes: ByteReader = (offset, length) =>
    Promise.resolve(bytes.subarray(offset, offset + length));
  for (const [key, entry] of await readPackIndex(readBytes).catch(() => [])) {
    const record = await readClipRecord(readBytes, entry).catch(() => null);
    if (record) clips.set(key, { key, sourceHash: entry.sourceHash, record });
  }
  return clips;
}

/** Returns the clips that the app would play: those of the pack, overridden by its patch. */
export async function readPatchedPack(directory: string, packName: string): Promise<ClipsByKey> {
  return new Map([
    ...(await readPackFile(getPackPath(directory, packName))),
    ...(await readPackFile(getPackPath(directory, getPatchName(packName)))),
  ]);
}

/** Writes atomically. An unchanged file is left alone, and one without clips is deleted. */
export function writePackFile(filePath: string, clips: PackedClip[]): void {
  if (clips.length === 0) return rmSync(filePath, { force: true });
  const bytes = encodePack(clips);
  if (existsSync(filePath) && readFileSync(filePath).equals(bytes)) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, bytes);
  renameSync(`${filePath}.tmp`, filePath);
}
