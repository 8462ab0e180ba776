import { listLessons } from "@/lib/catalog/course";
import type { LessonProgress } from "@/lib/storage/schema";
import { findContinueLesson } from "./recommendation";

function buildProgress(lessonId: string, status: LessonProgress["status"], updatedAt = 0) {
  return {
    [lessonId]: { lessonId, status, updatedAt, bestScore: 0, stepIndex: 0, quizOutcomes: {} },
  };
}

test("continues with the lesson after those that are done", () => {
  expect(findContinueLesson(listLessons(), buildProgress("c01", "done"), "A1")?.id).toBe("c02");
});

test("continues with the latest lesson in progress", () => {
  const progress = {
    ...buildProgress("c03", "in_progress", 1),
    ...buildProgress("g09", "in_progress", 2),
  };
  expect(findContinueLesson(listLessons(), progress, "A1")?.id).toBe("g09");
});

test("starts at the chosen level", () => {
  expect(findContinueLesson(listLessons(), {}, "A2")?.level).toBe("A2");
});
