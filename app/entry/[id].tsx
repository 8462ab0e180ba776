import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NotFoundScreen } from "@/lib/components/not-found-screen";
import { EntryScreen } from "@/lib/features/dictionary/entry-screen";

export default function EntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entryId = Number(id);
  return Number.isInteger(entryId) ? (
    <EntryScreen key={id} entryId={entryId} />
  ) : (
    <NotFoundScreen />
  );
}
