import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LESSON_KINDS } from "@/lib/catalog/lesson";
import { NotFoundScreen } from "@/lib/components/not-found-screen";
import { SectionScreen } from "@/lib/features/course/section-screen";

export default function SectionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const kind = LESSON_KINDS.find((candidate) => candidate === id);
  return kind ? <SectionScreen key={id} kind={kind} /> : <NotFoundScreen />;
}
