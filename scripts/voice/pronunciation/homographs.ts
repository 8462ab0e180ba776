import { isNumeral } from "./numerals";
import { canBeNoun, type WordContext } from "./word-context";
import { parseWordSet } from "./word-lists";

const PLURAL_DETERMINERS = parseWordSet(
  "les des aux ces mes tes ses nos vos leurs ceux deux trois cents",
);
const NEGATION = /^(?:ne|n'|sans|jamais)$/;
const PREVERBAL_WORD = /^(?:[mtnl]e|[mtnl]'(?:en|y)?|la|les|lui|leur|nous|vous|en|y)$/;
const SINGULAR_WORDS_IN_S = parseWordSet(`
  très plus moins pas sans jamais toujours parfois mais suis es êtes étais sois vous gros vieux mauvais
  temps pays fois corps prix cours repas`);

function pronouncePlus({ previousWords, nextWord, canLink }: WordContext): string {
  const previousWord = previousWords.at(-1);
  const isFixedPhrase = nextWord === "ou" || (previousWord === "de" && nextWord === "en");
  if (isFixedPhrase || (canLink && canBeNoun(nextWord))) return "plyz";
  if (previousWord === undefined || previousWord === "non") return "ply";
  const isNegative =
    previousWords.some((word) => NEGATION.test(word)) && !previousWords.includes("pas");
  const isQuantity = canLink || /^(?:$|de$|d'|que$|qu')/.test(nextWord) || isNumeral(nextWord);
  return isQuantity && !isNegative ? "plys" : "ply";
}

/** Guesses the reading of the common words that have two. A phrase's `say` overrides the guess. */
export function pronounceHomograph(context: WordContext): string | undefined {
  const { word, previousWords, nextWord } = context;
  const previousWord = previousWords.at(-1) ?? "";
  switch (word) {
    case "plus":
      return pronouncePlus(context);
    case "tous":
      return PLURAL_DETERMINERS.has(nextWord) && !["des", "aux"].includes(nextWord) ? "tu" : "tus";
    case "os":
      return PLURAL_DETERMINERS.has(previousWord) ? "o" : "ɔs";
    case "fils":
      return ["les", "des", "ces", "de"].includes(previousWord) ? "fil" : "fis";
    case "fier":
      return /^(?:[mts]e|[mts]'y|y|nous|vous)$/.test(previousWord) ? "fje" : "fjɛʁ";
    case "est":
      return /(?:^|(?:^| )(?:à|de|vers|dans|par|et) )l'$|(?:^| )(?:d'|côte|rive)$/.test(
        previousWords.join(" "),
      )
        ? "ɛst"
        : undefined;
    default:
      return undefined;
  }
}

/** Guesses whether a word such as `couvent`, `portions` or `sens` is the verb, from its subject. */
export function isUsedAsVerb({ word, previousWords }: WordContext): boolean {
  const previousWord = previousWords.at(-1) ?? "";
  if (word.endsWith("ions")) return previousWords.slice(-2).includes("nous");
  if (word.endsWith("ent")) {
    return (
      /[sx]$|^(?:[ns]e|[ns]'|qui)$/.test(previousWord) && !SINGULAR_WORDS_IN_S.has(previousWord)
    );
  }
  const isImperative = previousWords.every((previous) => previous === "ne");
  const subject = previousWords.findLast((previous) => !PREVERBAL_WORD.test(previous));
  return isImperative || subject === "je" || subject === "tu";
}
