import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createHeadwordUtterance } from "@/lib/audio/utterances";
import { getEntry } from "@/lib/catalog/entries";
import { type DictEntry, formatHeadword } from "@/lib/catalog/entry";
import { listVerbs } from "@/lib/catalog/verbs";
import { Button } from "@/lib/components/button";
import { NotFoundScreen } from "@/lib/components/not-found-screen";
import { SpeedButton } from "@/lib/components/playback-controls";
import { QueryBoundary } from "@/lib/components/query-boundary";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { layout } from "@/lib/theme/layout";
import { PronunciationButton } from "../pronunciation/pronunciation-button";
import { SaveCardButton } from "../review/save-card-button";
import { openTutor } from "../tutor/tutor-draft";
import { EntryHeader } from "./entry-header";
import { ExampleList, RelatedWords, SenseList } from "./entry-sections";
import { addRecentLookup } from "./recent-lookups";
import { ReportMistakeButton } from "./report-mistake-button";

function EntryDetail({ entry }: { entry: DictEntry }): ReactElement {
  const { t } = useTranslation();
  const verb = listVerbs().find(
    ({ infinitive }) => entry.pos === "v" && infinitive === entry.headword,
  );
  useEffect(() => addRecentLookup(entry.id), [entry.id]);

  function askTutor(): void {
    const context = `${formatHeadword(entry)} = ${entry.sensesKm.join("; ")}`;
    openTutor(t("tutor.wordQuestion", { word: entry.headword }), context);
  }

  return (
    <>
      <ScrollContent>
        <EntryHeader entry={entry} />
        <SenseList entry={entry} />
        <View style={layout.wrap}>
          <PronunciationButton utterance={createHeadwordUtterance(entry)} />
          {verb && (
            <Button
              isCompact
              variant="secondary"
              icon="verbs"
              label={t("entry.conjugation")}
              onPress={() => router.push(`/verbs/${verb.id}`)}
            />
          )}
        </View>
        <ExampleList entry={entry} />
        <RelatedWords entry={entry} />
        <ReportMistakeButton entry={entry} />
      </ScrollContent>
      <View style={[layout.footer, layout.wrap]}>
        <Button
          variant="secondary"
          icon="tutor"
          label={t("tutor.ask")}
          onPress={askTutor}
          style={layout.grow}
        />
        <SaveCardButton source={{ sourceType: "entry", sourceId: String(entry.id) }} />
      </View>
    </>
  );
}

export function EntryScreen({ entryId }: { entryId: number }): ReactElement {
  const query = useDictionaryQuery(getEntry, entryId);
  if (query.data === null) return <NotFoundScreen />;
  return (
    <Screen actions={<SpeedButton />}>
      <QueryBoundary query={query}>
        {(entry) => entry && <EntryDetail entry={entry} />}
      </QueryBoundary>
    </Screen>
  );
}
