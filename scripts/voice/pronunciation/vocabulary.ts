import type { LexiconEntry } from "@/lib/catalog/entry";
import { groupBy } from "@/lib/collections";
import { REFLEXIVE_PREFIX } from "@/lib/language/verb-forms";
import { parseWordSet } from "./word-lists";

/** What the lexicon tells about the sound of a word in a sentence. */
export type Vocabulary = {
  /** Returns undefined if the word is best read from its spelling. */
  findIpa: (word: string) => string | undefined;
  hasAspiratedH: (word: string) => boolean;
  /** Whether the word can be a verb form whose ending is easily misread, such as a silent -ent. */
  isAmbiguousVerbForm: (word: string) => boolean;
  /** Returns the IPA of the noun or adjective that is spelled like such a form, if there is one. */
  findNonVerbIpa: (word: string) => string | undefined;
};

/** A synthesizer phrases a sentence from the common words that it recognizes, so they stay as text. */
const MAX_COMMON_RANK = 3000;
/** A shorter word in a sentence is a verb form (ai, es, eu), whatever headword it matches. */
const MIN_RARE_WORD_LENGTH = 3;
/** Forms of irregular verbs that are spelled like a headword with another sound. */
const VERB_HOMOGRAPHS = parseWordSet("as bus lis pus sens vis");
const INFLECTION_ENDING = /(?:e[rz]|ir|ée?s?|ai[st]|aient|[ae]nt|ons|e?s?|x)$/;

function listSpellings(entry: LexiconEntry): string[] {
  const takesPlural = ["n", "adj"].includes(entry.pos) && !/[sxz]$/.test(entry.headword);
  return takesPlural ? [entry.headword, `${entry.headword}s`] : [entry.headword];
}

/** `corrections` maps a spelling to its IPA, and takes precedence over the lexicon. */
export function createVocabulary(
  entries: LexiconEntry[],
  corrections: Map<string, string>,
): Vocabulary {
  const entriesBySpelling = groupBy(
    entries.flatMap((entry) => listSpellings(entry).map((spelling) => ({ ...entry, spelling }))),
    ({ spelling }) => spelling,
  );
  const infinitives = new Set(
    entries
      .filter(({ pos }) => pos === "v")
      .map(({ headword }) => headword.replace(REFLEXIVE_PREFIX, "")),
  );
  const aspiratedStems = new Set(
    entries
      .filter(({ tags }) => tags.includes("aspirated-h"))
      .map(({ headword }) => toStem(headword)),
  );

  function toStem(word: string): string {
    return word.toLowerCase().split(/[ -]/)[0].replace(INFLECTION_ENDING, "");
  }

  function isAmbiguousVerbForm(word: string): boolean {
    const stem = /^(.+)(?:ent|(?<=t)ions)$/.exec(word)?.[1];
    if (stem === undefined) return VERB_HOMOGRAPHS.has(word);
    return [`${stem}er`, `${stem}ir`, stem.replace(/iss$/, "ir")].some((verb) =>
      infinitives.has(verb),
    );
  }

  /** The feminine `forte` must not take the sound of the musical term. */
  function isInflectedForm(spelling: string): boolean {
    const [, stem, ending] = /^(.+?)(es?|s|t)$/.exec(spelling) ?? [];
    if (stem === undefined) return false;
    if (!ending.startsWith("e"))
      return infinitives.has(`${stem}re`) || (stem.endsWith("i") && infinitives.has(`${stem}r`));
    return (
      infinitives.has(`${stem}er`) ||
      (entriesBySpelling.get(stem) ?? []).some(({ pos }) => pos === "adj")
    );
  }

  function findLexiconIpa(spelling: string): string | undefined {
    const matches = entriesBySpelling.get(spelling) ?? [];
    if (new Set(matches.map(({ ipa }) => ipa)).size !== 1) return undefined;
    // Pico misreads most compounds and every œ, however common the word.
    if (/[-œ]/.test(spelling)) return matches[0].ipa;
    const isCommon =
      matches.some(({ rank }) => rank <= MAX_COMMON_RANK) || spelling.length < MIN_RARE_WORD_LENGTH;
    return isCommon || isAmbiguousVerbForm(spelling) || isInflectedForm(spelling)
      ? undefined
      : matches[0].ipa;
  }

  return {
    findIpa: (word) => {
      const isKnownAsWritten = corrections.has(word) || entriesBySpelling.has(word);
      const spelling = isKnownAsWritten ? word : word.toLowerCase();
      return corrections.get(spelling) ?? findLexiconIpa(spelling);
    },
    hasAspiratedH: (word) => /^h/i.test(word) && aspiratedStems.has(toStem(word)),
    isAmbiguousVerbForm,
    findNonVerbIpa: (word) => entriesBySpelling.get(word)?.[0].ipa,
  };
}
