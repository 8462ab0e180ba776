import { useMemo } from "react";
import { createFreeTextUtterance, type Utterance } from "@/lib/audio/utterances";
import type { DictionaryDatabase } from "@/lib/catalog/database";
import { formatHeadword } from "@/lib/catalog/entry";
import { findWordMatches } from "@/lib/catalog/gloss";
import { findSentence } from "@/lib/catalog/sentences";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { toSpellingKey } from "@/lib/language/french";
import { loadCardContents } from "../review/card-content";
import type { CardSource } from "../review/cards";

type TextPair = { fr: string; km: string };

/** Homographs differ in gender or sound (un livre, une livre), so the Khmer side selects one. */
async function findEntrySource(
  database: DictionaryDatabase,
  { fr, km }: TextPair,
): Promise<CardSource | null> {
  const entries = (await findWordMatches(database, fr)).filter((entry) =>
    [entry.headword, formatHeadword(entry)].map(toSpellingKey).includes(toSpellingKey(fr)),
  );
  const entry = entries.find(({ sensesKm }) => sensesKm.join().includes(km)) ?? entries.at(0);
  return entry ? { sourceType: "entry", sourceId: String(entry.id) } : null;
}

async function findBundledUtterance(
  database: DictionaryDatabase,
  pair: TextPair,
): Promise<{ pair: TextPair; utterance?: Utterance }> {
  const source =
    (await findSentence(database, pair.fr, "fr")) ?? (await findEntrySource(database, pair));
  const contents = await loadCardContents(database, source ? [source] : []);
  return { pair, utterance: contents.at(0)?.utterance };
}

/** Returns the bundled utterance of `fr` if it has one, else one for the device's voice. */
export function useTextUtterance(fr: string, km: string): Utterance {
  const pair = useMemo(() => ({ fr, km }), [fr, km]);
  const { data } = useDictionaryQuery(findBundledUtterance, pair);
  return (data?.pair === pair ? data.utterance : undefined) ?? createFreeTextUtterance(fr);
}
