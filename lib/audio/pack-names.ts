import type { Verb } from "@/lib/catalog/verb";

/** Pack names are paths under `assets/audio`, without the extension. */
export const NUMBERS_PACK_NAME = "core/numbers";

const MAX_CORE_RANK = 5000;
const RANKS_PER_PACK = 500;

/** `itemId` is a phrase or quiz item id, whose first letter is the kind of its lesson. */
export function getLessonPackName(itemId: string): string {
  return `core/lessons-${itemId[0]}`;
}

export function getVerbPackName(verb: Verb): string {
  return verb.infinitive.endsWith("er") ? "core/verbs-er" : "core/verbs-other";
}

export function getEntryPackName(rank: number): string {
  const lastRank = Math.ceil(rank / RANKS_PER_PACK) * RANKS_PER_PACK;
  const directory = rank <= MAX_CORE_RANK ? "core" : "extended";
  return `${directory}/entries-${String(lastRank).padStart(5, "0")}`;
}

/** A patch holds the clips that changed after its pack was committed. */
export function getPatchName(packName: string): string {
  return `${packName}-patch`;
}

/** Core packs are committed and always bundled. Only a release bundles the extended ones. */
export function isCorePack(packName: string): boolean {
  return packName.startsWith("core/");
}
