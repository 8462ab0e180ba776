import lessonContents from "@/generated/lesson-contents.json";
import lessonSummaries from "@/generated/lesson-summaries.json";
import type { Lesson, LessonContent, LessonSummary, Phrase } from "./lesson";

const lessonCache = new Map<string, Lesson>();

/** Returns all lessons in the recommended order. */
export function listLessons(): LessonSummary[] {
  return lessonSummaries as LessonSummary[];
}

/** Contents are bundled as JSON strings, so that only opened lessons are parsed. */
export function getLesson(lessonId: string): Lesson | null {
  const cached = lessonCache.get(lessonId);
  if (cached) return cached;
  const summary = listLessons().find((lesson) => lesson.id === lessonId);
  if (!summary) return null;
  const lesson = { ...summary, ...(JSON.parse(lessonContents[summary.order]) as LessonContent) };
  lessonCache.set(lessonId, lesson);
  return lesson;
}

export function getPhrase(phraseId: string): Phrase | null {
  const lesson = getLesson(phraseId.split("-")[0]);
  if (!lesson) return null;
  return [...lesson.phrases, ...lesson.keywords].find((phrase) => phrase.id === phraseId) ?? null;
}
