import {
  createExampleUtterance,
  createHeadwordUtterance,
  createPhraseUtterance,
  type Utterance,
} from "@/lib/audio/utterances";
import { getPhrase } from "@/lib/catalog/course";
import type { DictionaryDatabase } from "@/lib/catalog/database";
import { getEntries } from "@/lib/catalog/entries";
import { type DictEntry, toEntryId } from "@/lib/catalog/entry";
import type { CardSource } from "./cards";

/** The French side is `utterance.text`. */
export type CardContent = {
  utterance: Utterance;
  km: string;
  entry?: DictEntry;
  isHeadword?: boolean;
};

function getSourceEntryId({ sourceType, sourceId }: CardSource): number | undefined {
  if (sourceType === "phrase") return undefined;
  return sourceType === "entry" ? Number(sourceId) : toEntryId(Number(sourceId));
}

function buildContent(
  { sourceType, sourceId }: CardSource,
  entry: DictEntry | undefined,
): CardContent | undefined {
  if (sourceType === "phrase") {
    const phrase = getPhrase(sourceId);
    return phrase ? { utterance: createPhraseUtterance(phrase), km: phrase.km } : undefined;
  }
  if (!entry) return undefined;
  if (sourceType === "entry")
    return {
      utterance: createHeadwordUtterance(entry),
      km: entry.sensesKm.join("; "),
      entry,
      isHeadword: true,
    };
  const example = entry.examples.find(({ id }) => id === Number(sourceId));
  return example && { utterance: createExampleUtterance(entry, example), km: example.km, entry };
}

/** Returns the content of each source, or undefined for a source that no longer exists. */
export async function loadCardContents(
  database: DictionaryDatabase,
  sources: CardSource[],
): Promise<(CardContent | undefined)[]> {
  const entryIds = sources.flatMap((source) => getSourceEntryId(source) ?? []);
  const entries = entryIds.length > 0 ? await getEntries(database, entryIds) : [];
  return sources.map((source) =>
    buildContent(
      source,
      entries.find(({ id }) => id === getSourceEntryId(source)),
    ),
  );
}
