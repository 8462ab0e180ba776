import { str as computeCrc32 } from "crc-32";
import { toSentenceKey } from "@/lib/language/search-key";
import { type DictionaryDatabase, selectRows } from "./database";

/** A bundled sentence pair: a course phrase or a dictionary example. */
export type Sentence = {
  sourceType: "phrase" | "example";
  sourceId: string;
  fr: string;
  km: string;
};

const SENTENCE_SQL = `
  SELECT json_object('sourceType', 'phrase', 'sourceId', id, 'fr', fr, 'km', km) AS item
  FROM phrase WHERE fr_hash = $hash OR km_hash = $hash
  UNION ALL
  SELECT json_object('sourceType', 'example', 'sourceId', '' || id, 'fr', fr, 'km', km)
  FROM example_hash JOIN example ON example.id = example_id WHERE hash = $hash`;

/** Sentences are indexed by hash, since an index of the text would double their size. */
export function hashSentence(text: string): number {
  return computeCrc32(toSentenceKey(text));
}

/** Finds the bundled pair whose `language` side is `text`, preferring course phrases. */
export async function findSentence(
  database: DictionaryDatabase,
  text: string,
  language: "fr" | "km",
): Promise<Sentence | null> {
  const candidates = await selectRows<Sentence>(database, SENTENCE_SQL, {
    $hash: hashSentence(text),
  });
  const key = toSentenceKey(text);
  return candidates.find((sentence) => toSentenceKey(sentence[language]) === key) ?? null;
}
