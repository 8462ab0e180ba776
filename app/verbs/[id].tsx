import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { listVerbs } from "@/lib/catalog/verbs";
import { NotFoundScreen } from "@/lib/components/not-found-screen";
import { VerbScreen } from "@/lib/features/verbs/verb-screen";

export default function VerbRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const verb = listVerbs().find((candidate) => candidate.id === id);
  return verb ? <VerbScreen key={id} verb={verb} /> : <NotFoundScreen />;
}
