import { canBeNoun, PREPOSITIONS, type WordContext } from "./word-context";
import { parseIpaMap } from "./word-lists";

const LINKED_PRONOUNS = parseIpaMap("nous=nuz vous=vuz ils=ilz elles=ɛlz on=ɔ̃n");
const ALWAYS_LINKED = parseIpaMap(`
  les=lez des=dez ces=sez mes=mez tes=tez ses=sez nos=noz vos=voz aux=oz mon=mɔ̃n
  en=ɑ̃n dans=dɑ̃z sans=sɑ̃z sous=suz très=tʁɛz`);
/** These link to a noun, but can also end a phrase: "un | à la fois", "le son | est bon". */
const LINKED_TO_NOUN = parseIpaMap(`
  un=œ̃n aucun=okœ̃n ton=tɔ̃n son=sɔ̃n leurs=lœʁz quels=kɛlz quelles=kɛlz quelques=kɛlkəz
  plusieurs=plyzjœʁz petit=pətit petits=pətiz petites=pətitz grand=ɡʁɑ̃t grands=ɡʁɑ̃z
  grandes=ɡʁɑ̃dz gros=ɡʁoz bons=bɔ̃z bonnes=bɔnz beaux=boz belles=bɛlz`);

/** As in "chez nous | à midi", where no verb follows. */
function isStressedPronoun({ previousWords, nextWord }: WordContext): boolean {
  if (PREPOSITIONS.has(nextWord) || ["et", "ou", "aussi"].includes(nextWord)) return true;
  return PREPOSITIONS.has(previousWords.at(-1) ?? "") && !canBeNoun(nextWord);
}

function findLinkedIpa(context: WordContext): string | undefined {
  const { word, nextWord } = context;
  if (LINKED_PRONOUNS.has(word) && !isStressedPronoun(context)) return LINKED_PRONOUNS.get(word);
  return ALWAYS_LINKED.get(word) ?? (canBeNoun(nextWord) ? LINKED_TO_NOUN.get(word) : undefined);
}

/** Returns the IPA of a word at an obligatory or a forbidden liaison. Optional ones are left open. */
export function pronounceLiaison(context: WordContext): string | undefined {
  const linkedIpa = findLinkedIpa(context);
  if (context.canLink) return linkedIpa;
  // Given no final consonant, a synthesizer cannot link the word to héros, yaourt or onze.
  return /^[howy]/.test(context.nextWord) ? linkedIpa?.slice(0, -1) : undefined;
}
