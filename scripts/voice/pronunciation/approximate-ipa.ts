import { normalizeFrench } from "@/lib/language/french";

const NOT_BEFORE_VOWEL = "(?![aàâeéèêëiîïoôuûymnh])";

/** The first rule that matches at a position applies. */
const RULE_SOURCES: [pattern: string, ipa: string][] = [
  ["aient$", "ɛ"],
  ["(?<=...)(?:er|ez)$", "e"],
  ["(?<=..)(?:es?|[dtp]s?|[sx])$", ""],
  [`(?:ain|ein|in|im|un)${NOT_BEFORE_VOWEL}`, "ɛ̃"],
  [`ien${NOT_BEFORE_VOWEL}`, "jɛ̃"],
  [`oin${NOT_BEFORE_VOWEL}`, "wɛ̃"],
  [`[ae][nm]${NOT_BEFORE_VOWEL}`, "ɑ̃"],
  [`o[nm]${NOT_BEFORE_VOWEL}`, "ɔ̃"],
  ["aill", "aj"],
  ["eill|[ae]y", "ɛj"],
  ["ill", "ij"],
  ["e?au", "o"],
  ["o?eu|oe", "œ"],
  ["o[uùû]", "u"],
  ["oy", "waj"],
  ["o[iî]", "wa"],
  ["[ae][iî]|[èêë]|e(?=x|[lrstcn][^aeéiouyhr])", "ɛ"],
  ["[cs]h", "ʃ"],
  ["ph", "f"],
  ["gn", "ɲ"],
  ["s?c(?=[eéèêiy])|ç|ss", "s"],
  ["qu?|ck?", "k"],
  ["ge(?=[aâo])|g(?=[eéèêiy])|j", "ʒ"],
  ["gu(?=[eéèêiao])|g+", "ɡ"],
  ["(?<=[aeéèiou])s(?=[aeéèiou])", "z"],
  ["r+", "ʁ"],
  ["x", "ks"],
  ["[iîïy]", "i"],
  ["[uùûü]", "y"],
  ["[oôö]", "ɔ"],
  ["[aàâä]", "a"],
  ["é", "e"],
  ["e", "ə"],
  ...Array.from("bdfklmnpstvwz", (letter): [string, string] => [`${letter}+`, letter]),
];

const RULE_PATTERN = new RegExp(RULE_SOURCES.map(([pattern]) => `(${pattern})`).join("|"), "g");

/** A rough transcription from spelling: enough to find a word in a clip, never used to say it. */
export function approximateIpa(word: string): string {
  const phonemes = Array.from(normalizeFrench(word).matchAll(RULE_PATTERN), (match) => {
    const ruleIndex = match.slice(1).findIndex((group) => group !== undefined);
    return RULE_SOURCES[ruleIndex][1];
  });
  return phonemes.join("") || "ə";
}
