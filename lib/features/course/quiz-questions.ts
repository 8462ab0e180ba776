import { createQuizUtterance } from "@/lib/audio/utterances";
import type { Lesson, QuizItem } from "@/lib/catalog/lesson";
import { type RandomSource, shuffleItems } from "@/lib/random";
import type { Question } from "../round/question";

function toQuestion(item: QuizItem, random: RandomSource): Question {
  const isListening = item.type === "listen";
  const base = {
    id: item.id,
    prompt: item.promptKm,
    stimulus: item.text === undefined ? undefined : { text: item.text, lang: "fr" as const },
    utterance: isListening ? createQuizUtterance(item) : undefined,
    isListening,
    answer: item.answer,
    explanation: item.explanationKm,
  };
  return item.type === "typed"
    ? { ...base, kind: "typed", acceptedAnswers: item.acceptedAnswers }
    : { ...base, kind: "choice", options: shuffleItems(item.options, random) };
}

export function createQuizQuestions(lesson: Lesson, random: RandomSource): Question[] {
  return shuffleItems(lesson.quizItems, random).map((item) => toQuestion(item, random));
}
