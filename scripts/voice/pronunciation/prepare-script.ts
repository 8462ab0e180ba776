import { acceptsLiaison } from "@/lib/audio/headword-ipa";
import type { SpokenLine } from "@/lib/audio/spoken-line";
import { findFrenchWords } from "@/lib/language/french";
import type { Script, WordPart } from "../voice";
import { approximateIpa } from "./approximate-ipa";
import { distributeIpa } from "./distribute-ipa";
import { splitElision } from "./elision";
import { isUsedAsVerb, pronounceHomograph } from "./homographs";
import { pronounceLiaison } from "./liaison";
import { pronounceNumeral } from "./numerals";
import type { Vocabulary } from "./vocabulary";
import type { WordContext } from "./word-context";
import { parseIpaMap } from "./word-lists";

type Token = { text: string; separator: string };

const ENCLITIC_IPA = parseIpaMap(
  "le=lə la=la les=le t'en=tɑ̃ m'en=mɑ̃ en=zɑ̃ y=zi nous=nu vous=vu ci=si",
);
/** These take a liaison or fuse with the verb, so the synthesizer must see the whole word. */
const INVERTED_SUBJECT = /-(?:ils?|elles?|on|ce|je|tu)$/;

function tokenizeText(text: string): Token[] {
  return findFrenchWords(text).map((word, index, words) => ({
    text: word.text,
    separator: text.slice(word.end, words.at(index + 1)?.start),
  }));
}

/** Pronounces a word without regard to its neighbours. */
function pronounceWord(text: string, vocabulary: Vocabulary): WordPart[] {
  const { prefixIpa, base } = splitElision(text);
  const ipa = vocabulary.findIpa(base);
  if (ipa !== undefined) return [{ text, ipa: prefixIpa + ipa }];
  if (!text.includes("-") || INVERTED_SUBJECT.test(text)) return [{ text }];
  return text.split("-").flatMap((part, index, parts) => {
    const encliticIpa = index === parts.length - 1 ? ENCLITIC_IPA.get(part) : undefined;
    return encliticIpa ? [{ text: part, ipa: encliticIpa }] : pronounceWord(part, vocabulary);
  });
}

/** Returns undefined for a word that sounds the same in every context. */
function pronounceInContext(
  text: string,
  context: WordContext,
  vocabulary: Vocabulary,
): WordPart | undefined {
  let ipa = pronounceHomograph(context) ?? pronounceNumeral(context) ?? pronounceLiaison(context);
  if (ipa === undefined && vocabulary.isAmbiguousVerbForm(context.word)) {
    ipa =
      (isUsedAsVerb(context) ? undefined : vocabulary.findNonVerbIpa(context.word)) ??
      vocabulary.findIpa(context.word);
    // The singular sounds the same as the plural, and cannot be misread as a nasal vowel.
    if (ipa === undefined) return { text: text.replace(/(?<![tv]i)ent$/, "e") };
  }
  return ipa === undefined ? undefined : { text, ipa: splitElision(text).prefixIpa + ipa };
}

function pronounceSentence(
  tokens: Token[],
  line: SpokenLine,
  vocabulary: Vocabulary,
): WordPart[][] {
  const overrides = new Map(Object.entries(line.pronunciations ?? {}));
  const unusedKey = [...overrides.keys()].find((key) => !tokens.some(({ text }) => text === key));
  if (unusedKey !== undefined)
    throw new Error(`say: "${unusedKey}" is not a word of "${line.text}"`);

  const isolatedWords = tokens.map(({ text }) =>
    overrides.has(text) ? [{ text, ipa: overrides.get(text) }] : pronounceWord(text, vocabulary),
  );

  function canLinkTo(index: number): boolean {
    const { text, ipa = approximateIpa(text) } = isolatedWords[index][0];
    return acceptsLiaison(text, ipa) && !vocabulary.hasAspiratedH(text);
  }

  let previousWords: string[] = [];
  return tokens.map(({ text, separator }, index) => {
    const hasNextWord = separator === " " && index < tokens.length - 1;
    const spelling = text.toLowerCase();
    const word = splitElision(spelling).base;
    const context: WordContext = {
      word,
      previousWords:
        word === spelling ? previousWords : [...previousWords, spelling.slice(0, -word.length)],
      nextWord: hasNextWord ? tokens[index + 1].text.toLowerCase() : "",
      canLink: hasNextWord && canLinkTo(index + 1),
    };
    previousWords = hasNextWord ? [...previousWords, spelling] : [];
    const part = overrides.has(text) ? undefined : pronounceInContext(text, context, vocabulary);
    return part ? [part] : isolatedWords[index];
  });
}

/** Decides which words of a line are read from IPA, and with which liaisons. */
export function prepareScript(line: SpokenLine, vocabulary: Vocabulary): Script {
  const tokens = tokenizeText(line.text);
  const wordTexts = tokens.map(({ text }) => text);
  const partsFromIpa = line.ipa === undefined ? null : distributeIpa(wordTexts, line.ipa);
  const parts = partsFromIpa ?? pronounceSentence(tokens, line, vocabulary);
  return {
    words: tokens.map(({ separator }, index) => ({ parts: parts[index], separator })),
    isContinued: line.isContinued ?? false,
  };
}
