import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findWordMatches } from "@/lib/catalog/gloss";
import { RowGroup } from "@/lib/components/list-row";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { EntryRow } from "../dictionary/entry-row";

export function WordMatches({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: entries = [] } = useDictionaryQuery(findWordMatches, text);
  if (entries.length === 0) return null;
  return (
    <RowGroup title={t("translate.matches")}>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}
