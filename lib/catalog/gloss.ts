import { dedupeBy } from "@/lib/collections";
import { findFrenchWords } from "@/lib/language/french";
import { isMostlyKhmer } from "@/lib/language/khmer";
import type { DictionaryDatabase } from "./database";
import type { EntrySummary } from "./entry";
import { type GlossedWord, glossKhmerText } from "./khmer-words";
import { findAllReadings } from "./readings";

const MAX_SHORT_INPUT_WORDS = 3;
const MAX_SHORT_INPUT_LENGTH = 80;
const MAX_WORD_MATCHES = 3;

async function glossFrenchText(database: DictionaryDatabase, text: string): Promise<GlossedWord[]> {
  const words = findFrenchWords(text);
  const readingsByWord = await findAllReadings(database, text, words);
  const glossed: GlossedWord[] = [];
  let index = 0;
  while (index < words.length) {
    const readings = readingsByWord[index].filter((reading) => reading.firstWordIndex === index);
    const lastIndex = readings.at(0)?.lastWordIndex ?? index;
    glossed.push({
      text: text.slice(words[index].start, words[lastIndex].end),
      entries: readings.map((reading) => reading.entry),
    });
    index = lastIndex + 1;
  }
  return glossed;
}

/** Splits Khmer or French text into words and expressions, each with its entries. */
export function glossText(database: DictionaryDatabase, text: string): Promise<GlossedWord[]> {
  return isMostlyKhmer(text) ? glossKhmerText(database, text) : glossFrenchText(database, text);
}

/** Lists the best entry of every word, then the alternatives. */
export function listGlossEntries(words: GlossedWord[]): EntrySummary[] {
  const bestEntries = words.flatMap((word) => word.entries.slice(0, 1));
  const alternatives = words.flatMap((word) => word.entries.slice(1));
  return dedupeBy([...bestEntries, ...alternatives], (entry) => entry.id);
}

/** Returns up to three entries for an input of three words or fewer, and none for a longer one. */
export async function findWordMatches(
  database: DictionaryDatabase,
  text: string,
): Promise<EntrySummary[]> {
  if (text.trim().length > MAX_SHORT_INPUT_LENGTH) return [];
  const isKhmer = isMostlyKhmer(text);
  // Spaces between Khmer words are optional, so the whole input is tried as one word first.
  const words = await glossText(database, isKhmer ? text.replace(/\s/g, "") : text);
  const wordCount = isKhmer ? words.length : findFrenchWords(text).length;
  return wordCount > MAX_SHORT_INPUT_WORDS
    ? []
    : listGlossEntries(words).slice(0, MAX_WORD_MATCHES);
}
