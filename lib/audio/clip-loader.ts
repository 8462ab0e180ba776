import type { PackSource } from "./audio-platform";
import { type Clip, joinClips } from "./clip";
import { type ByteReader, decodeClip, readClipRecord, readPackIndex } from "./pack-format";
import { getPatchName, isCorePack } from "./pack-names";
import { createPromiseCache } from "./promise-cache";
import { type SpokenLine, toClipKey } from "./spoken-line";
import type { Utterance } from "./utterances";

const MAX_CACHED_INDEXES = 12;

/** Resolves to null if this build has no clip by design. Rejects if one is missing or damaged. */
export type ClipLoader = (utterance: Utterance) => Promise<Clip | null>;

export function createClipLoader(source: PackSource): ClipLoader {
  function createReader(packName: string): ByteReader {
    return (offset, length) => source.readPackBytes(packName, offset, length);
  }

  const loadIndex = createPromiseCache(MAX_CACHED_INDEXES, (packName) =>
    readPackIndex(createReader(packName)),
  );

  async function loadLine(packNames: string[], line: SpokenLine): Promise<Clip> {
    for (const packName of packNames) {
      const entry = (await loadIndex(packName)).get(toClipKey(line));
      if (entry) return decodeClip(await readClipRecord(createReader(packName), entry));
    }
    throw new Error("Clip not found");
  }

  return async ({ packName, lines }) => {
    if (packName === null) return null;
    const bundledNames = source.listPackNames();
    if (!isCorePack(packName) && bundledNames.every(isCorePack)) return null;
    const packNames = [getPatchName(packName), packName].filter((name) =>
      bundledNames.includes(name),
    );
    return joinClips(await Promise.all(lines.map((line) => loadLine(packNames, line))));
  };
}
