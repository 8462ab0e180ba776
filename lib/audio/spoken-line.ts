import type { Pronunciations } from "@/lib/catalog/lesson";

/** What one clip says. */
export type SpokenLine = {
  text: string;
  /** The pronunciation of the whole text, with a space or `‿` between words. */
  ipa?: string;
  pronunciations?: Pronunciations;
  /** Another clip follows without a pause, so the intonation must not fall. */
  isContinued?: boolean;
};

/** Returns the key of a line in its pack. A corrected line has a new key, and so no old clip. */
export function toClipKey({ text, ipa, pronunciations = {}, isContinued }: SpokenLine): string {
  const overrides = Object.entries(pronunciations).map((pair) => pair.join("="));
  return [text, ipa, ...overrides.sort(), isContinued && "…"].filter(Boolean).join("|");
}
