export const PARTS_OF_SPEECH = [
  "n",
  "adj",
  "v",
  "adv",
  "prep",
  "conj",
  "det",
  "pron",
  "num",
  "intj",
  "phrase",
  "place",
] as const;
export const ENTRY_TAGS = [
  "informal",
  "vulgar",
  "offensive",
  "formal",
  "dated",
  "plural",
  "aspirated-h",
] as const;
/** In priority order: a spelling shared by several inflections is labelled with the first. */
export const INFLECTIONS = [
  "elided",
  "variant",
  "plural",
  "feminine",
  "femininePlural",
  "present",
  "pastParticiple",
  "imperfect",
  "future",
  "conditional",
  "subjunctive",
  "imperative",
  "presentParticiple",
  "simplePast",
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];
export type EntryTag = (typeof ENTRY_TAGS)[number];
export type Inflection = (typeof INFLECTIONS)[number];
export type Gender = "m" | "f" | "mf" | "";

export type InflectedForm = { text: string; inflection: Inflection };

export type EntrySummary = {
  id: number;
  headword: string;
  pos: PartOfSpeech;
  gender: Gender;
  /** The article that the headword is shown and spoken with, or "" for none. */
  article: string;
  /** Lower is more common. */
  rank: number;
  sensesKm: string[];
  sensesEn: string[];
};

export type Example = { id: number; entryId: number; fr: string; km: string };

/** An entry as the lexicon source files define it. */
export type LexiconEntry = EntrySummary & { ipa: string; tags: EntryTag[]; examples: Example[] };

export type DictEntry = LexiconEntry & {
  plural: string | null;
  feminine: string | null;
  relatedIds: number[];
};

export const MAX_EXAMPLES_PER_ENTRY = 10;

export function toExampleId(entryId: number, exampleIndex: number): number {
  return entryId * MAX_EXAMPLES_PER_ENTRY + exampleIndex;
}

export function toEntryId(exampleId: number): number {
  return Math.floor(exampleId / MAX_EXAMPLES_PER_ENTRY);
}

/** Returns the article with its trailing space, if it takes one. */
export function formatArticle(article: string): string {
  return article === "" || article.endsWith("'") ? article : `${article} `;
}

export function formatHeadword(entry: Pick<EntrySummary, "article" | "headword">): string {
  return formatArticle(entry.article) + entry.headword;
}

/** Splits a sense into its synonyms, without bracketed qualifiers. */
export function splitSynonyms(sense: string): string[] {
  return sense
    .replace(/\([^)]*\)/g, "")
    .split(",")
    .map((synonym) => synonym.trim())
    .filter((synonym) => synonym !== "");
}

/** Returns the first Khmer synonym, or the bracketed usage note of a function word. */
export function getShortGloss(entry: Pick<EntrySummary, "sensesKm">): string {
  return splitSynonyms(entry.sensesKm[0]).at(0) ?? entry.sensesKm[0];
}
