import { splitElision } from "./pronunciation/elision";
import { parsePhonemes, splitIpaWords } from "./pronunciation/phonemes";
import { parseWordSet } from "./pronunciation/word-lists";
import type { Script, WordPart } from "./voice";

/** The longest X-SAMPA consonant cluster that can begin a syllable. */
const ONSET = /(?:[pbkgfv][Rl]|[td]R|[^jwH])?[jwH]?$/;
const UNSTRESSED_WORDS = parseWordSet(`
  un une le la les de du des à au aux en et se ces mon ton son mes tes ses nos vos leurs
  nous vous ils elles on dans sans sous`);
/** A muted word keeps the sentence open, so that the pitch does not fall. A closed tag would click. */
const MUTED_CONTINUATION = ' , <volume level="0">trente';
/** Without it, Pico drops a tag between two words that it treats as one expression (est … la). */
const SILENT_TOKEN = "\u200B";

function splitSyllables(ipa: string): string[] {
  const syllables: string[] = [];
  let consonants = "";
  for (const { xSampa, isVowel } of parsePhonemes(ipa)) {
    if (!isVowel) {
      consonants += xSampa;
      continue;
    }
    const codaLength = syllables.length === 0 ? 0 : consonants.search(ONSET);
    if (codaLength > 0) syllables[syllables.length - 1] += consonants.slice(0, codaLength);
    syllables.push(consonants.slice(codaLength) + xSampa);
    consonants = "";
  }
  return [...syllables.slice(0, -1), (syllables.at(-1) ?? "") + consonants];
}

/** One tag holds one word: Pico drops everything after a word separator. */
function formatPhonemeTag(ipa: string, isStressed: boolean): string {
  const syllables = splitSyllables(ipa);
  if (isStressed) syllables.push(`\\"${syllables.pop()}`);
  return `${SILENT_TOKEN}<phoneme ph="${syllables.join(".")}"/>`;
}

function formatPart({ text, ipa }: WordPart, endsPhrase: boolean): string {
  if (ipa === undefined) return text.replaceAll("œ", "oe").replaceAll("Œ", "Oe");
  const isStressed = endsPhrase || !UNSTRESSED_WORDS.has(splitElision(text.toLowerCase()).base);
  return splitIpaWords(ipa)
    .map((word, index, words) => formatPhonemeTag(word, isStressed && index === words.length - 1))
    .join(" ");
}

/** Keeps only the punctuation that Pico reads as a pause. It would name a symbol, or parse `<`. */
function formatSeparator(separator: string): string {
  const punctuation = separator.replaceAll("…", ".").replace(/[:;()–—]/g, ",");
  const mark = /[?!.]/.exec(punctuation) ?? /,/.exec(punctuation);
  // Without the first space, Pico expands "vol." to "volume" and "crois." to "croisement".
  return mark ? ` ${mark[0]} ` : " ";
}

/** Returns the markup of each word, with the punctuation that follows it. */
export function formatPicoWords({ words }: Script): string[] {
  return words.map(({ parts, separator }) => {
    const markup = parts.map((part, index) => {
      const isLastPart = index === parts.length - 1;
      return formatPart(part, isLastPart && (separator !== " " || index > 0));
    });
    return markup.join(" ") + formatSeparator(separator);
  });
}

export function formatPicoMarkup(script: Script): string {
  return formatPicoWords(script).join("").trim() + (script.isContinued ? MUTED_CONTINUATION : "");
}
