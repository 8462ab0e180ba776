import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DictionaryDatabase } from "@/lib/catalog/database";
import { getShortGloss } from "@/lib/catalog/entry";
import { glossText } from "@/lib/catalog/gloss";
import type { GlossedWord } from "@/lib/catalog/khmer-words";
import { findSentence } from "@/lib/catalog/sentences";
import { PressableCard } from "@/lib/components/card";
import { AppText, Heading } from "@/lib/components/text";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { isMostlyKhmer } from "@/lib/language/khmer";
import { layout } from "@/lib/theme/layout";
import { openEntry } from "../dictionary/entry-row";
import { type CardContent, loadCardContents } from "../review/card-content";
import { SpokenLine } from "../word-lookup/spoken-line";

type OfflineResult = { sentence?: CardContent; words: GlossedWord[] };

async function translateOffline(
  database: DictionaryDatabase,
  text: string,
): Promise<OfflineResult> {
  const source = await findSentence(database, text, isMostlyKhmer(text) ? "km" : "fr");
  const contents = await loadCardContents(database, source ? [source] : []);
  return { sentence: contents.at(0), words: await glossText(database, text) };
}

function GlossChip({ word }: { word: GlossedWord }): ReactElement {
  const entry = word.entries.at(0);
  const isKhmer = isMostlyKhmer(word.text);
  const gloss = entry && (isKhmer ? entry.headword : getShortGloss(entry));
  return (
    <PressableCard
      disabled={!entry}
      onPress={() => entry && openEntry(entry.id)}
      style={styles.chip}
    >
      <AppText lang={isKhmer ? "km" : "fr"} size="small" color="muted">
        {word.text}
      </AppText>
      <AppText lang={isKhmer ? "fr" : "km"} font="bold">
        {gloss ?? "?"}
      </AppText>
    </PressableCard>
  );
}

/** What the bundled content offers for `text`: the same sentence, or a word-by-word reading. */
export function OfflineTranslation({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useDictionaryQuery(translateOffline, text);
  if (data?.sentence) {
    return (
      <View style={layout.stack}>
        <Heading>{t("translate.bundledPhrase")}</Heading>
        <SpokenLine utterance={data.sentence.utterance} km={data.sentence.km} />
      </View>
    );
  }
  if (!data || data.words.length < 2) return null;
  return (
    <View style={layout.stack}>
      <Heading>{t("translate.wordByWord")}</Heading>
      <View style={layout.wrap}>
        {data.words.map((word, index) => (
          <GlossChip key={index} word={word} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "100%", paddingHorizontal: 12, paddingVertical: 4, gap: 0 },
});
