import type { TFunction } from "i18next";
import { createExampleUtterance } from "@/lib/audio/utterances";
import { getShortGloss, splitSynonyms } from "@/lib/catalog/entry";
import { listVerbs } from "@/lib/catalog/verbs";
import { createRange, dedupeBy } from "@/lib/collections";
import { findFrenchWords } from "@/lib/language/french";
import { type RandomSource, shuffleItems } from "@/lib/random";
import type { CardContent } from "../review/card-content";
import { type Pair, type Question, ROUND_LENGTH } from "../round/question";
import { createConjugationQuestion } from "./conjugation-question";
import type { PracticePool } from "./practice-pool";

export const GAME_IDS = ["pairs", "wordOrder", "dictation", "gender", "conjugation"] as const;
export type GameId = (typeof GAME_IDS)[number];

/** `contents` are in order of preference. */
type QuestionBuilder = (contents: CardContent[], random: RandomSource, t: TFunction) => Question[];

const PAIRS_PER_BOARD = 4;
const BOARD_COUNT = 5;
const MAX_PAIR_TEXT_LENGTH = 36;
const SENTENCE_WORD_COUNT = { min: 3, max: 8 };

/** Skips a word that shares a Khmer synonym with an earlier one, since either would be a match. */
function selectUnambiguousPairs(contents: CardContent[]): Pair[] {
  const usedTexts = new Set<string>();
  return contents.flatMap(({ utterance, km, entry, isHeadword }) => {
    const pair = { utterance, km: entry && isHeadword ? getShortGloss(entry) : km };
    const texts = [utterance.text, pair.km, ...km.split("; ").flatMap(splitSynonyms)];
    const isTooLong = Math.max(utterance.text.length, pair.km.length) > MAX_PAIR_TEXT_LENGTH;
    if (isTooLong || texts.some((text) => usedTexts.has(text))) return [];
    texts.forEach((text) => usedTexts.add(text));
    return [pair];
  });
}

const buildPairsQuestions: QuestionBuilder = (contents, random, t) => {
  const allPairs = selectUnambiguousPairs(contents);
  return createRange(BOARD_COUNT).map((board) => {
    const pairs = allPairs.slice(board * PAIRS_PER_BOARD, (board + 1) * PAIRS_PER_BOARD);
    return {
      kind: "pairs",
      id: String(board),
      prompt: t("practice.games.pairs.prompt"),
      pairs,
      shuffledKm: shuffleItems(pairs, random).map(({ km }) => km),
      answer: pairs.map(({ utterance, km }) => `${utterance.text} = ${km}`).join("\n"),
    };
  });
};

function toSentence({ entry, ...content }: CardContent): Pair {
  if (!entry || !content.isHeadword) return content;
  return { utterance: createExampleUtterance(entry, entry.examples[0]), km: entry.examples[0].km };
}

const buildWordOrderQuestions: QuestionBuilder = (contents, random, t) =>
  contents.map(toSentence).flatMap(({ utterance, km }) => {
    // Capitals and punctuation stay on the words, which rules out most other orders.
    const orderedWords = utterance.text.split(/ (?![?!:;»])/);
    if (
      orderedWords.length < SENTENCE_WORD_COUNT.min ||
      orderedWords.length > SENTENCE_WORD_COUNT.max
    )
      return [];
    const words = shuffleItems(orderedWords, random);
    if (words.join(" ") === utterance.text) words.reverse();
    return {
      kind: "wordOrder",
      id: utterance.text,
      prompt: t("practice.games.wordOrder.prompt"),
      stimulus: { text: km, lang: "km" },
      utterance,
      words,
      answer: utterance.text,
    };
  });

const buildDictationQuestions: QuestionBuilder = (contents, _random, t) =>
  contents
    .filter(({ utterance }) => findFrenchWords(utterance.text).length <= SENTENCE_WORD_COUNT.max)
    .map(({ utterance, km, entry, isHeadword }) => ({
      kind: "typed",
      id: utterance.text,
      prompt: t("practice.games.dictation.prompt"),
      // The meaning tells homophones apart.
      hint: km,
      utterance,
      isListening: true,
      answer: utterance.text,
      acceptedAnswers: entry && isHeadword ? [entry.headword] : [],
    }));

const buildGenderQuestions: QuestionBuilder = (contents, _random, t) =>
  contents.flatMap(({ utterance, km, entry, isHeadword }) => {
    const options = ["un", "une"];
    if (!entry || !isHeadword || entry.gender === "mf" || !options.includes(entry.article))
      return [];
    return {
      kind: "choice",
      id: entry.headword,
      prompt: t("practice.games.gender.prompt"),
      stimulus: { text: `___ ${entry.headword}`, lang: "fr" },
      hint: km,
      utterance,
      options,
      answer: entry.article,
    };
  });

const buildConjugationQuestions: QuestionBuilder = (contents, random, t) => {
  const preferredVerbs = contents.flatMap(({ entry }) =>
    listVerbs().filter((verb) => verb.infinitive === entry?.headword),
  );
  const verbs = new Set([...preferredVerbs, ...shuffleItems(listVerbs(), random)]);
  return [...verbs]
    .slice(0, ROUND_LENGTH)
    .map((verb) => createConjugationQuestion(verb, random, t));
};

const QUESTION_BUILDERS: Record<GameId, QuestionBuilder> = {
  pairs: buildPairsQuestions,
  wordOrder: buildWordOrderQuestions,
  dictation: buildDictationQuestions,
  gender: buildGenderQuestions,
  conjugation: buildConjugationQuestions,
};

export function createGameQuestions(
  gameId: GameId,
  pool: PracticePool,
  random: RandomSource,
  t: TFunction,
): Question[] {
  const contents = [...shuffleItems(pool.own, random), ...shuffleItems(pool.common, random)];
  return dedupeBy(QUESTION_BUILDERS[gameId](contents, random, t), ({ id }) => id).slice(
    0,
    ROUND_LENGTH,
  );
}
