import type { LexiconEntry } from "@/lib/catalog/entry";

const ARTICLE_IPA: Record<string, { plain: string; linked?: string }> = {
  "": { plain: "" },
  un: { plain: "œ̃ ", linked: "œ̃n‿" },
  une: { plain: "yn " },
  le: { plain: "lə " },
  la: { plain: "la " },
  "l'": { plain: "l" },
  les: { plain: "le ", linked: "lez‿" },
};

const VOWEL_OR_GLIDE = /^[aɑeɛəiœøoɔuyjwɥ]/;
// Loanwords in w- and y- (un week-end, un yaourt) and a few others behave like an aspirated h.
const UNLINKED_SPELLING = /^(?:w|y(?!eux)[aeéiou]|onz|ouistiti|(?:oui|huit|huitième)$)/i;

/** Whether a liaison can link to a word. The caller rules out an aspirated h. */
export function acceptsLiaison(spelling: string, ipa: string): boolean {
  return VOWEL_OR_GLIDE.test(ipa) && !UNLINKED_SPELLING.test(spelling);
}

/** Returns the IPA of the headword with its article: `œ̃n‿aʁbʁ`, but `œ̃ eʁo`. */
export function getHeadwordIpa({ article, headword, ipa, tags }: LexiconEntry): string {
  const { plain, linked = plain } = ARTICLE_IPA[article];
  const isLinked = !tags.includes("aspirated-h") && acceptsLiaison(headword, ipa);
  return (isLinked ? linked : plain) + ipa;
}
