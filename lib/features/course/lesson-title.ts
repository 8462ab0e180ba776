import type { LessonSummary } from "@/lib/catalog/lesson";

export function getLessonTitle(lesson: LessonSummary, interfaceLanguage: string): string {
  return interfaceLanguage === "km" ? lesson.titleKm : lesson.titleEn;
}
