import type { TFunction } from "i18next";
import { createVerbUtterance } from "@/lib/audio/utterances";
import type { Verb } from "@/lib/catalog/verb";
import { conjugateVerb, FRENCH_TENSE_NAMES, type Tense } from "@/lib/language/conjugation";
import { pickItem, type RandomSource } from "@/lib/random";
import type { Question } from "../round/question";

const PRACTICE_TENSES: Tense[] = [
  "present",
  "present",
  "present",
  "nearFuture",
  "compoundPast",
  "imperfect",
  "future",
];

export function createConjugationQuestion(
  verb: Verb,
  random: RandomSource,
  t: TFunction,
): Question {
  const tense = pickItem(PRACTICE_TENSES, random);
  const rows = conjugateVerb(verb, tense);
  const row = pickItem(
    rows.filter((candidate) => candidate !== null),
    random,
  );
  const variants = [verb, ...verb.variants];
  if (verb.auxiliary === "both") variants.push({ ...verb, auxiliary: "avoir" });
  const answers = variants.flatMap(
    (variant) => conjugateVerb(variant, tense)[rows.indexOf(row)]?.answers ?? [],
  );
  return {
    kind: "typed",
    id: verb.id,
    prompt: `${FRENCH_TENSE_NAMES[tense]} · ${t(`verbs.tenses.${tense}.name`)}`,
    stimulus: { text: `${row.subject}___ (${verb.infinitive})`, lang: "fr" },
    hint: verb.km,
    utterance: createVerbUtterance(verb, row),
    answer: answers[0],
    acceptedAnswers: [...answers, row.spokenText],
  };
}
