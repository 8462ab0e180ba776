import { canBeNoun, type WordContext } from "./word-context";
import { parseIpaMap } from "./word-lists";

/** What a numeral counts: nothing, or a word that begins with a consonant or a vowel. */
type NumeralContext = "final" | "consonant" | "vowel";

const FINAL_IPA = parseIpaMap(`
  un=œ̃ une=yn deux=dø trois=tʁwa quatre=katʁ cinq=sɛ̃k six=sis sept=sɛt huit=ɥit neuf=nœf dix=dis
  onze=ɔ̃z douze=duz treize=tʁɛz quatorze=katɔʁz quinze=kɛ̃z seize=sɛz vingt=vɛ̃ vingts=vɛ̃
  trente=tʁɑ̃t quarante=kaʁɑ̃t cinquante=sɛ̃kɑ̃t soixante=swasɑ̃t cent=sɑ̃ cents=sɑ̃ mille=mil et=e`);

const CONTEXT_IPA: Record<NumeralContext, Map<string, string>> = {
  final: FINAL_IPA,
  consonant: parseIpaMap("quatre=katʁə six=si huit=ɥi dix=di"),
  vowel: parseIpaMap(
    "un=œ̃n deux=døz trois=tʁwaz six=siz dix=diz vingt=vɛ̃t vingts=vɛ̃z cent=sɑ̃t cents=sɑ̃z",
  ),
};

function getInnerIpa(parts: string[], index: number): string | undefined {
  const part = parts[index];
  if (part === "quatre") return "katʁə";
  if (part === "dix") return parts[index + 1] === "sept" ? "di" : "diz";
  // The t sounds in 21 to 29, but not in 81 to 99.
  if (part === "vingt" && parts[index - 1] !== "quatre") return "vɛ̃t";
  return FINAL_IPA.get(part);
}

export function isNumeral(word: string): boolean {
  return word !== "et" && word.split("-").every((part) => FINAL_IPA.has(part));
}

function getNumeralIpa(numeral: string, context: NumeralContext, nextWord = ""): string {
  const parts = numeral.split("-");
  return parts
    .map((part, index) => {
      if (index < parts.length - 1) return getInnerIpa(parts, index);
      if (part === "neuf" && ["ans", "heures"].includes(nextWord)) return "nœv";
      return CONTEXT_IPA[context].get(part) ?? FINAL_IPA.get(part);
    })
    .join("");
}

/** Returns the IPA of a compound numeral, or of one whose ending depends on the next word. */
export function pronounceNumeral({ word, nextWord, canLink }: WordContext): string | undefined {
  if (!isNumeral(word)) return undefined;
  const countedContext = canLink ? "vowel" : "consonant";
  const ipa = getNumeralIpa(word, canBeNoun(nextWord) ? countedContext : "final", nextWord);
  const isVariable = /-|^(?:six|huit|dix|cent)$/.test(word) || ipa !== getNumeralIpa(word, "final");
  return isVariable ? ipa : undefined;
}
