import { type LessonSummary, type Level, LEVELS } from "@/lib/catalog/lesson";
import type { LearnerData } from "@/lib/storage/schema";

type ProgressByLesson = LearnerData["lessons"];

/** "locked" only shows the recommended order: every lesson opens. */
export type LessonState = "done" | "inProgress" | "recommended" | "locked";

/** The first lesson not yet started, from the learner's starting level and then from the beginning. */
export function findRecommendedLesson(
  lessons: LessonSummary[],
  progress: ProgressByLesson,
  startLevel: Level,
): LessonSummary | undefined {
  const unstarted = lessons.filter(
    ({ id }) => (progress[id]?.status ?? "not_started") === "not_started",
  );
  return (
    unstarted.find(({ level }) => LEVELS.indexOf(level) >= LEVELS.indexOf(startLevel)) ??
    unstarted.at(0)
  );
}

export function findContinueLesson(
  lessons: LessonSummary[],
  progress: ProgressByLesson,
  startLevel: Level,
): LessonSummary | undefined {
  const latestInProgress = lessons
    .filter(({ id }) => progress[id]?.status === "in_progress")
    .sort((a, b) => progress[b.id].updatedAt - progress[a.id].updatedAt)
    .at(0);
  return latestInProgress ?? findRecommendedLesson(lessons, progress, startLevel);
}

export function getLessonState(
  lessonId: string,
  progress: ProgressByLesson,
  recommendedId: string | undefined,
): LessonState {
  const status = progress[lessonId]?.status;
  if (status === "done") return "done";
  if (status === "in_progress") return "inProgress";
  return lessonId === recommendedId ? "recommended" : "locked";
}
