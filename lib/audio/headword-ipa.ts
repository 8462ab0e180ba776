import type { LexiconEntry } from "@/lib/catalog/entry";

const ARTICLE_IPA: Record<string, { plain: string; linked: string }> = {
  "": { plain: "", linked: "" },
  un: { plain: "œ̃ ", linked: "œ̃ n" },
  une: { plain: "yn ", linked: "y n" },
  le: { plain: "lə ", linked: "lə " },
  la: { plain: "la ", linked: "la " },
  "l'": { plain: "l", linked: "l" },
  les: { plain: "le ", linked: "le z" },
};

const VOWEL_OR_GLIDE = /^[aɑeɛəiœøoɔuyjwɥ]/;
// Loanwords in w- and y- (un week-end, un yaourt) and a few others behave like an aspirated h.
const UNLINKED_SPELLING = /^(?:w|y(?!eux)[aeéiou]|onz|ouistiti|(?:oui|un|une|huit|huitième)$)/i;

/** Returns the IPA of the headword with its article: `œ̃ naʁbʁ`, but `œ̃ eʁo`. */
export function getHeadwordIpa({ article, headword, ipa, tags }: LexiconEntry): string {
  const isLinked =
    VOWEL_OR_GLIDE.test(ipa) && !tags.includes("aspirated-h") && !UNLINKED_SPELLING.test(headword);
  return ARTICLE_IPA[article][isLinked ? "linked" : "plain"] + ipa;
}
