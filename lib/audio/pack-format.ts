import { decode, encode } from "@msgpack/msgpack";
import { buf as computeCrc32 } from "crc-32";
import { concatBytes, encodeUint32, toDataView } from "./bytes";
import type { Clip } from "./clip";

// A pack is a header (format tag, index length, index CRC-32), an index and the clip records.
// The index and each record are MessagePack.
const FORMAT_TAG = 0x53504b31; // "SPK1"
const HEADER_LENGTH = 12;
const MAX_INDEX_LENGTH = 4_000_000;

type IndexRow = [key: string, length: number, checksum: number, sourceHash: number];
type ClipRecord = [packetDurationMs: number, timings: [number, number][], packets: Uint8Array[]];

/** `sourceHash` identifies the voice and the settings that rendered the record. */
export type PackedClip = { key: string; sourceHash: number; record: Uint8Array };
export type IndexEntry = { offset: number; length: number; checksum: number; sourceHash: number };
export type PackIndex = Map<string, IndexEntry>;
/** Returns fewer than `length` bytes at the end of the file. */
export type ByteReader = (offset: number, length: number) => Promise<Uint8Array>;

export function encodeClip({ packetDurationMs, wordTimings, packets }: Clip): Uint8Array {
  const timings = wordTimings.map(({ startMs, endMs }): [number, number] => [startMs, endMs]);
  return encode([packetDurationMs, timings, packets] satisfies ClipRecord).slice();
}

export function decodeClip(record: Uint8Array): Clip {
  const [packetDurationMs, timings, packets] = decode(record) as ClipRecord;
  const wordTimings = timings.map(([startMs, endMs]) => ({ startMs, endMs }));
  return { packets, packetDurationMs, wordTimings };
}

export function encodePack(clips: PackedClip[]): Uint8Array {
  const index = encode(
    clips.map(({ key, record, sourceHash }): IndexRow => [
      key,
      record.length,
      computeCrc32(record),
      sourceHash,
    ]),
  );
  const header = [FORMAT_TAG, index.length, computeCrc32(index)].map((value) =>
    encodeUint32(value),
  );
  return concatBytes([...header, index, ...clips.map(({ record }) => record)]);
}

export async function readPackIndex(readBytes: ByteReader): Promise<PackIndex> {
  const header = toDataView(await readBytes(0, HEADER_LENGTH));
  const isHeaderValid =
    header.byteLength === HEADER_LENGTH &&
    header.getUint32(0) === FORMAT_TAG &&
    header.getUint32(4) <= MAX_INDEX_LENGTH;
  if (!isHeaderValid) throw new Error("Invalid pack header");
  const indexBytes = await readBytes(HEADER_LENGTH, header.getUint32(4));
  if (computeCrc32(indexBytes) !== header.getInt32(8))
    throw new Error("Pack index checksum mismatch");

  const index: PackIndex = new Map();
  let offset = HEADER_LENGTH + indexBytes.length;
  for (const [key, length, checksum, sourceHash] of decode(indexBytes) as IndexRow[]) {
    index.set(key, { offset, length, checksum, sourceHash });
    offset += length;
  }
  return index;
}

export async function readClipRecord(
  readBytes: ByteReader,
  entry: IndexEntry,
): Promise<Uint8Array> {
  const record = await readBytes(entry.offset, entry.length);
  if (computeCrc32(record) !== entry.checksum) {
    throw new Error(`Clip checksum mismatch at offset ${entry.offset}`);
  }
  return record;
}
