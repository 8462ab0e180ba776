import type { Lesson } from "@/lib/catalog/lesson";
import { learnerData$ } from "@/lib/storage/learner-data";
import type { LessonProgress } from "@/lib/storage/schema";
import { addCards } from "../review/cards";
import { computeScore, PASSING_SCORE } from "../round/grading";
import type { Outcomes } from "../round/question";

export function getLessonProgress(lessonId: string): LessonProgress {
  return (
    learnerData$.lessons[lessonId].peek() ?? {
      lessonId,
      status: "not_started",
      bestScore: 0,
      stepIndex: 0,
      quizOutcomes: {},
      updatedAt: 0,
    }
  );
}

/** Any update marks the lesson as in progress, unless it is done: done never reverts. */
function updateProgress(lessonId: string, changes: Partial<LessonProgress>): void {
  const progress = getLessonProgress(lessonId);
  const status = progress.status === "done" ? "done" : "in_progress";
  learnerData$.lessons[lessonId].set({ ...progress, status, ...changes, updatedAt: Date.now() });
}

function recordScore(lesson: Lesson, score: number): void {
  const { status, bestScore } = getLessonProgress(lesson.id);
  const isFirstPass = score >= PASSING_SCORE && status !== "done";
  // Only the first pass adds cards, so that a replay does not restore those the learner removed.
  if (isFirstPass)
    addCards(lesson.phrases.map(({ id }) => ({ sourceType: "phrase", sourceId: id })));
  updateProgress(lesson.id, {
    ...(isFirstPass && { status: "done" }),
    bestScore: Math.max(bestScore, score),
    stepIndex: 0,
    quizOutcomes: {},
  });
}

/** Step 0 is the introduction and step n is phrase n. A conversation is done on its last phrase. */
export function saveLessonStep(lesson: Lesson, stepIndex: number): void {
  if (lesson.kind === "conversation" && stepIndex >= lesson.phrases.length)
    recordScore(lesson, 100);
  else updateProgress(lesson.id, { stepIndex });
}

export function saveQuizOutcomes(lesson: Lesson, quizOutcomes: Outcomes): void {
  if (lesson.quizItems.every(({ id }) => id in quizOutcomes))
    recordScore(lesson, computeScore(quizOutcomes));
  else updateProgress(lesson.id, { quizOutcomes, stepIndex: lesson.phrases.length + 1 });
}
