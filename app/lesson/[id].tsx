import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { getLesson } from "@/lib/catalog/course";
import { NotFoundScreen } from "@/lib/components/not-found-screen";
import { LessonScreen } from "@/lib/features/course/lesson-screen";

export default function LessonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lesson = getLesson(id);
  return lesson ? <LessonScreen key={id} lesson={lesson} /> : <NotFoundScreen />;
}
