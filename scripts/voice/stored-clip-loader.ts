import { readFile } from "node:fs/promises";
import { createClipLoader } from "@/lib/audio/clip-loader";
import { AUDIO_DIRECTORY } from "./config";
import { getPackPath, listStoredPacks } from "./pack-store";

/** The app's own clip loader, over the packs in `assets/audio`. */
export const loadStoredClip = createClipLoader({
  listPackNames: () => listStoredPacks(AUDIO_DIRECTORY),
  readPackBytes: async (packName, offset, length) =>
    (await readFile(getPackPath(AUDIO_DIRECTORY, packName))).subarray(offset, offset + length),
});
