import type { DictionaryDatabase } from "@/lib/catalog/database";
import { listCommonEntryIds } from "@/lib/catalog/entries";
import { type RandomSource, shuffleItems } from "@/lib/random";
import { type CardContent, loadCardContents } from "../review/card-content";
import { type CardSource, listCards } from "../review/cards";

export type PracticePool = { own: CardContent[]; common: CardContent[] };

const SAMPLE_SIZE = 100;

async function loadSample(
  database: DictionaryDatabase,
  sources: CardSource[],
  random: RandomSource,
): Promise<CardContent[]> {
  const contents = await loadCardContents(
    database,
    shuffleItems(sources, random).slice(0, SAMPLE_SIZE),
  );
  return contents
    .filter((content) => content !== undefined)
    .filter(({ entry }) => !entry?.tags.some((tag) => tag === "vulgar" || tag === "offensive"));
}

/** Samples the learner's cards, and common words to fill the rounds that those cannot. */
export async function loadPracticePool(
  database: DictionaryDatabase,
  random: RandomSource,
): Promise<PracticePool> {
  const commonSources = (await listCommonEntryIds(database)).map((id): CardSource => ({
    sourceType: "entry",
    sourceId: String(id),
  }));
  return {
    own: await loadSample(database, listCards(), random),
    common: await loadSample(database, commonSources, random),
  };
}
