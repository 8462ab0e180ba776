import { useValue } from "@legendapp/state/react";
import { memo, type ReactElement } from "react";
import type { DictionaryDatabase } from "@/lib/catalog/database";
import { findAllReadings } from "@/lib/catalog/readings";
import { AppText } from "@/lib/components/text";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { findFrenchWords } from "@/lib/language/french";
import { findCard } from "../review/cards";
import { TappableWords } from "../word-lookup/french-text";

async function findEntryIdsByWord(database: DictionaryDatabase, text: string): Promise<number[][]> {
  const readingsByWord = await findAllReadings(database, text, findFrenchWords(text));
  return readingsByWord.map((readings) => readings.map(({ entry }) => entry.id));
}

export const ReaderParagraph = memo(function ReaderParagraph({
  text,
}: {
  text: string;
}): ReactElement {
  const { data: entryIdsByWord = [] } = useDictionaryQuery(findEntryIdsByWord, text);
  const isSavedByWord = useValue(() =>
    entryIdsByWord.map((ids) =>
      ids.some((id) => findCard({ sourceType: "entry", sourceId: String(id) })),
    ),
  );
  return (
    <AppText size="row">
      <TappableWords text={text} isWordSaved={(wordIndex) => isSavedByWord[wordIndex]} />
    </AppText>
  );
});
