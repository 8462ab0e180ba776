import { readdirSync } from "node:fs";
import path from "node:path";
import type { SpokenLine } from "@/lib/audio/spoken-line";
import { toSentenceKey } from "@/lib/language/search-key";

/** The paths of WAV files by the key of the line that they say. */
export type Recordings = Map<string, string>;

/** A file is named after its line. Windows forbids `?` in a name, so `(question)` stands for it. */
export function readRecordings(directory: string): Recordings {
  const recordings: Recordings = new Map();
  for (const relativePath of readdirSync(directory, { recursive: true, encoding: "utf8" }).sort()) {
    const { name, ext } = path.parse(relativePath);
    if (ext.toLowerCase() !== ".wav") continue;
    const key = toSentenceKey(name.replace("(question)", "?"));
    if (recordings.has(key))
      throw new Error(`${relativePath} names the same line as ${recordings.get(key)}`);
    recordings.set(key, path.join(directory, relativePath));
  }
  return recordings;
}

/** `fier [fjɛʁ].wav` selects one of several headwords with the same spelling. */
export function findRecording(
  recordings: Recordings,
  { text, ipa }: SpokenLine,
): string | undefined {
  if (recordings.size === 0) return undefined;
  return recordings.get(toSentenceKey(`${text} [${ipa}]`)) ?? recordings.get(toSentenceKey(text));
}
