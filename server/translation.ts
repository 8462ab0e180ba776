import {
  getSourceLanguage,
  getTargetLanguage,
  type TranslateRequest,
} from "@/lib/backend/protocol";
import { splitSynonyms } from "@/lib/catalog/entry";
import { glossText } from "@/lib/catalog/gloss";
import type { GlossedWord } from "@/lib/catalog/khmer-words";
import { findSentence } from "@/lib/catalog/sentences";
import { toLatinKey } from "@/lib/language/french";
import { toAsciiDigits, toKhmerKey } from "@/lib/language/khmer";
import { InvalidOutputError } from "./api-error";
import type { Dependencies } from "./dependencies";
import type { LanguageModel, TranslationTask } from "./models/types";
import { findTranslationDefect } from "./output-validation";
import { removeReasoning } from "./reasoning-filter";

const MAX_GLOSSARY_WORDS = 16;

/** Answers from the dictionary when the input is its likeliest entry's headword or main sense. */
function translateSingleWord(
  { direction, text }: TranslateRequest,
  words: GlossedWord[],
): string | undefined {
  const entry = words.length === 1 && !text.includes("?") ? words[0].entries.at(0) : undefined;
  if (!entry) return undefined;
  const synonyms = splitSynonyms(entry.sensesKm[0]);
  if (direction === "km_fr")
    return synonyms.map(toKhmerKey).includes(toKhmerKey(text)) ? entry.headword : undefined;
  return toLatinKey(entry.headword) === toLatinKey(text) ? synonyms.at(0) : undefined;
}

/** Keeps the rarest words, which the model is the least likely to know. */
function selectGlossary(words: GlossedWord[]): GlossedWord[] {
  const knownWords = words.filter((word) => word.entries.length > 0);
  const rarestWords = knownWords
    .toSorted((a, b) => b.entries[0].rank - a.entries[0].rank)
    .slice(0, MAX_GLOSSARY_WORDS);
  return knownWords.filter((word) => rarestWords.includes(word));
}

async function generateTranslation(
  model: LanguageModel,
  task: TranslationTask,
  signal: AbortSignal,
): Promise<string> {
  let output = "";
  for await (const chunk of removeReasoning(model.streamTranslation(task, signal))) output += chunk;
  const defect = findTranslationDefect(output.trim(), task);
  if (defect) throw new InvalidOutputError(defect);
  return output.trim();
}

export function translateWithModel(
  { languageModel, runModelCall }: Dependencies,
  request: TranslateRequest,
  clientSignal: AbortSignal,
  glossary: GlossedWord[] = [],
): Promise<string> {
  return runModelCall(clientSignal, async ({ signal }) => {
    try {
      return await generateTranslation(
        languageModel,
        { ...request, glossary, isRetry: false },
        signal,
      );
    } catch (error) {
      if (!(error instanceof InvalidOutputError)) throw error;
      return generateTranslation(languageModel, { ...request, glossary, isRetry: true }, signal);
    }
  });
}

/** Answers from the bundled content if it holds the text, else from the model with a glossary. */
export async function translateWithGrounding(
  dependencies: Dependencies,
  request: TranslateRequest,
  clientSignal: AbortSignal,
): Promise<string> {
  const { direction, text } = request;
  if (!/\p{L}/u.test(text)) return toAsciiDigits(text);

  const pair = await findSentence(dependencies.dictionary, text, getSourceLanguage(direction));
  const pairTranslation = pair?.[getTargetLanguage(direction)];
  // A lesson keyword (une école) is not a sentence, and gives way to the dictionary's headword.
  if (pair && pairTranslation && /[.?!]$/.test(pair.fr)) return pairTranslation;

  const words = await glossText(dependencies.dictionary, text);
  return (
    translateSingleWord(request, words) ??
    pairTranslation ??
    translateWithModel(dependencies, request, clientSignal, selectGlossary(words))
  );
}
