import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { createHeadwordUtterance } from "@/lib/audio/utterances";
import type { DictionaryDatabase } from "@/lib/catalog/database";
import { getEntries } from "@/lib/catalog/entries";
import type { DictEntry, InflectedForm } from "@/lib/catalog/entry";
import { findWordReadings } from "@/lib/catalog/readings";
import { Button, RoundButton } from "@/lib/components/button";
import { ModalLayer, ModalTitle } from "@/lib/components/modal-layer";
import { PlayButton } from "@/lib/components/playback-controls";
import { QueryBoundary } from "@/lib/components/query-boundary";
import { AppText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { useLoadingDelay } from "@/lib/hooks/use-loading-delay";
import { findFrenchWords } from "@/lib/language/french";
import { layout } from "@/lib/theme/layout";
import { openEntry } from "../dictionary/entry-row";
import { GrammarLabel } from "../dictionary/grammar-label";
import { Headword } from "../dictionary/headword";
import { SaveCardButton } from "../review/save-card-button";
import { type WordSelection, wordSelection$ } from "./word-selection";

type EntryReading = { entry: DictEntry; matchedForm?: InflectedForm };

const WORD_MARGIN = 24;
const EDGE_MARGIN = 56;
const WARM_UP_SELECTION: WordSelection = { text: "la porte", wordIndex: 1, pageY: 0 };

function closePopover(): void {
  wordSelection$.set(null);
}

async function loadReadings(
  database: DictionaryDatabase,
  { text, wordIndex }: WordSelection,
): Promise<EntryReading[]> {
  const readings = await findWordReadings(database, text, findFrenchWords(text), wordIndex);
  const entries = await getEntries(
    database,
    readings.map(({ entry }) => entry.id),
  );
  return entries.map((entry, index) => ({ entry, matchedForm: readings[index].matchedForm }));
}

function ReadingRow({ entry, matchedForm }: EntryReading): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  function openReading(): void {
    closePopover();
    openEntry(entry.id);
  }

  return (
    <View testID="reading" style={[styles.reading, { borderColor: palette.border }]}>
      <View style={layout.row}>
        <Headword entry={entry} style={layout.fill} />
        <SaveCardButton isIconOnly source={{ sourceType: "entry", sourceId: String(entry.id) }} />
        <PlayButton utterance={createHeadwordUtterance(entry)} />
      </View>
      <AppText lang="km">{entry.sensesKm.join("; ")}</AppText>
      <View style={[layout.wrap, styles.footer]}>
        <GrammarLabel entry={entry} matchedForm={matchedForm} />
        <Button isCompact variant="plain" label={t("lookup.openEntry")} onPress={openReading} />
      </View>
    </View>
  );
}

function WordPopover({ selection }: { selection: WordSelection }): ReactElement | null {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const query = useDictionaryQuery(loadReadings, selection);
  const isLoadingSlow = useLoadingDelay();
  // Waiting for a quick query keeps the popover from changing size just after it appears.
  if (query.data === undefined && !isLoadingSlow) return null;

  const word = findFrenchWords(selection.text)[selection.wordIndex].text;
  const opensBelow = selection.pageY < height / 2;
  const offset = (opensBelow ? selection.pageY : height - selection.pageY) + WORD_MARGIN;
  const position: ViewStyle = opensBelow
    ? { justifyContent: "flex-start", paddingTop: Math.max(offset, EDGE_MARGIN) }
    : { justifyContent: "flex-end", paddingBottom: offset };

  return (
    <ModalLayer
      label={word}
      onDismiss={closePopover}
      overlayStyle={position}
      maxHeight={height - offset - EDGE_MARGIN}
    >
      <View style={[layout.row, styles.header]}>
        <View style={layout.fill}>
          <ModalTitle lang="fr" color="accent">
            {word}
          </ModalTitle>
        </View>
        <RoundButton icon="close" label={t("common.close")} onPress={closePopover} />
      </View>
      <QueryBoundary query={query}>
        {(readings) => (
          <>
            {readings.map((reading) => (
              <ReadingRow key={reading.entry.id} {...reading} />
            ))}
            {readings.length === 0 && (
              <AppText color="muted" style={layout.content}>
                {t("lookup.notFound")}
              </AppText>
            )}
          </>
        )}
      </QueryBoundary>
    </ModalLayer>
  );
}

export function WordPopoverHost(): ReactElement | null {
  const selection = useValue(wordSelection$);
  // Opens the dictionary at startup, so that the first lookup or search does not wait for it.
  useDictionaryQuery(loadReadings, WARM_UP_SELECTION);
  return selection && <WordPopover selection={selection} />;
}

const styles = StyleSheet.create({
  header: { paddingLeft: 16, paddingRight: 8 },
  reading: {
    paddingLeft: 16,
    paddingRight: 8,
    paddingTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  footer: { justifyContent: "space-between", gap: 0 },
});
