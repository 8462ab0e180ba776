import type { Inflection } from "./entry";
import type { SearchHit } from "./search";

/** The spelling of a token, and the nearest tokens of its clause in text order. */
export type TokenContext = { spelling: string; before: string[]; after: string[] };

function createWordSet(words: string): Set<string | undefined> {
  return new Set(words.split(" "));
}

const SUBJECTS = createWordSet("je j tu il elle on nous vous ils elles c ça cela qui");
const PREVERBAL_CLITICS = createWordSet("ne n me m te t se s y lui");
const OBJECT_OR_DETERMINER = createWordSet("le la l les leur en");
const DETERMINERS = createWordSet(
  "le la l les un une des du au aux ce cet cette ces mon ma mes ton ta tes son sa ses " +
    "notre nos votre vos leur leurs quel quelle quels quelles chaque quelques plusieurs " +
    "deux trois quatre cinq six dix bon bonne petit petite grand grande premier première",
);
const PRENOMINAL_ADJECTIVES = createWordSet(
  "ancien autre beau bon dernier grand gros jeune joli mauvais meilleur même nouveau petit premier prochain seul vieux",
);
const PREPOSITIONS = createWordSet("de d à en pour sans par avec dans sur");
const AVOIR_FORMS = createWordSet(
  "ai as a avons avez ont avais avait avions aviez avaient avoir aurait",
);
const ETRE_FORMS = createWordSet("suis es est sommes êtes sont étais était étaient être été sera");
const ADVERBS = createWordSet("pas plus jamais déjà bien très trop si assez beaucoup rien tout");
const ELIDED_WORDS = createWordSet("d qu jusqu lorsqu puisqu");
const POSTVERBAL_CLITICS = createWordSet("moi toi ce ci là");

/** Each unit outweighs a frequency ratio of e, since costs are logarithms of ranks. */
const STRONG_EVIDENCE = 8;
const WEAK_EVIDENCE = 2;
const INFLECTION_PENALTY = 1;
const RARE_INFLECTION_PENALTIES: Partial<Record<Inflection, number>> = {
  simplePast: 4,
  subjunctive: 4,
  presentParticiple: 3,
};

/** True for the minor token of a compound such as `l'école` or `allez-vous`. */
export function isClitic(spelling: string): boolean {
  return [SUBJECTS, PREVERBAL_CLITICS, OBJECT_OR_DETERMINER, ELIDED_WORDS, POSTVERBAL_CLITICS].some(
    (words) => words.has(spelling),
  );
}

function expectsVerb(before: string[]): boolean {
  const previous = before.at(-1);
  if (SUBJECTS.has(previous) || PREVERBAL_CLITICS.has(previous)) return true;
  return OBJECT_OR_DETERMINER.has(previous) && expectsVerb(before.slice(0, -1));
}

function computeContextEvidence({ entry, matchedForm }: SearchHit, context: TokenContext): number {
  const previous = context.before.at(-1);
  const governor = context.before.filter((word) => !ADVERBS.has(word)).at(-1);
  const isInfinitive = entry.pos === "v" && !matchedForm;

  if (OBJECT_OR_DETERMINER.has(context.spelling)) {
    return expectsVerb(context.before) === (entry.pos === "pron") ? STRONG_EVIDENCE : 0;
  }
  if (expectsVerb(context.before)) return entry.pos === "v" ? STRONG_EVIDENCE : 0;
  if (DETERMINERS.has(previous)) {
    if (entry.pos === "v") return 0;
    const precedesNoun = PRENOMINAL_ADJECTIVES.has(entry.headword) && context.after.length > 0;
    return STRONG_EVIDENCE + (entry.pos === (precedesNoun ? "adj" : "n") ? WEAK_EVIDENCE : 0);
  }
  if (AVOIR_FORMS.has(governor)) {
    return matchedForm?.inflection === "pastParticiple" ? WEAK_EVIDENCE : 0;
  }
  if (ETRE_FORMS.has(governor)) return entry.pos === "adj" ? WEAK_EVIDENCE / 2 : 0;
  if (previous === "en" && matchedForm?.inflection === "presentParticiple")
    return STRONG_EVIDENCE + WEAK_EVIDENCE;
  if (PREPOSITIONS.has(previous)) return entry.pos !== "v" || isInfinitive ? STRONG_EVIDENCE : 0;
  return 0;
}

/** Estimates how unlikely `hit` is as the reading of a token. The lowest cost is listed first. */
export function computeReadingCost(hit: SearchHit, context: TokenContext): number {
  const inflection = hit.matchedForm?.inflection;
  const formPenalty = inflection
    ? (RARE_INFLECTION_PENALTIES[inflection] ?? INFLECTION_PENALTY)
    : 0;
  return Math.log(hit.entry.rank) + formPenalty - computeContextEvidence(hit, context);
}
