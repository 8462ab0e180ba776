import { getLesson, listLessons } from "@/lib/catalog/course";
import { createSeededRandom } from "@/test/support/seeded-random";
import { gradeResponse } from "../round/grading";
import type { Outcomes } from "../round/question";
import { getLessonProgress, saveLessonStep, saveQuizOutcomes } from "./lesson-progress";
import { createQuizQuestions } from "./quiz-questions";

const random = createSeededRandom(1);

function completeLesson(lessonId: string, getResponse: (answer: string) => string) {
  const lesson = getLesson(lessonId)!;
  const outcomes: Outcomes = {};
  saveLessonStep(lesson, lesson.phraseCount);
  for (const question of createQuizQuestions(lesson, random)) {
    outcomes[question.id] =
      gradeResponse(question, getResponse(question.answer)) === "correct" ? "correct" : "wrong";
    saveQuizOutcomes(lesson, { ...outcomes });
  }
  return getLessonProgress(lessonId);
}

test("every lesson is completed with a score of 100 by its own answers", () => {
  for (const { id } of listLessons()) {
    expect(completeLesson(id, (answer) => answer)).toMatchObject({
      lessonId: id,
      status: "done",
      bestScore: 100,
    });
  }
});

test("a failed retry keeps the done status and the best score", () => {
  completeLesson("g01", (answer) => answer);
  expect(completeLesson("g01", () => "wrong")).toMatchObject({ status: "done", bestScore: 100 });
});
