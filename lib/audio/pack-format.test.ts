import type { Clip } from "./clip";
import { decodeClip, encodeClip, encodePack, readClipRecord, readPackIndex } from "./pack-format";

const KEY = "un œuf|œ̃n‿œf";
const CLIP: Clip = {
  packets: [Uint8Array.of(1, 2, 3), Uint8Array.of(4)],
  packetDurationMs: 60,
  wordTimings: [
    { startMs: 0, endMs: 40 },
    { startMs: 40, endMs: 110 },
  ],
};
const PACK = encodePack([{ key: KEY, sourceHash: -1, record: encodeClip(CLIP) }]);

async function readClip(bytes: Uint8Array) {
  const readBytes = (offset: number, length: number) =>
    Promise.resolve(bytes.slice(offset, offset + length));
  const index = await readPackIndex(readBytes);
  return decodeClip(await readClipRecord(readBytes, index.get(KEY)!));
}

test("a packed clip is read back unchanged", async () => {
  expect(await readClip(PACK)).toEqual(CLIP);
});

test("damage to any byte is detected", async () => {
  for (const damagedIndex of PACK.keys()) {
    const damaged = PACK.map((byte, index) => (index === damagedIndex ? byte ^ 1 : byte));
    await expect(readClip(damaged)).rejects.toThrow(/header|checksum/);
  }
});

test("truncation at any length is detected", async () => {
  for (const length of PACK.keys()) {
    await expect(readClip(PACK.slice(0, length))).rejects.toThrow(/header|checksum/);
  }
});
