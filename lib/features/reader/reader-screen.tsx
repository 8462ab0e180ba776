import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { LengthNotice } from "@/lib/components/length-notice";
import { PasteButton } from "@/lib/components/paste-button";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText } from "@/lib/components/text";
import { TextField, VERBATIM_INPUT_PROPS } from "@/lib/components/text-field";
import { usePalette } from "@/lib/contexts/palette";
import { countCodePoints, isBlank } from "@/lib/language/text";
import { layout } from "@/lib/theme/layout";
import { ReaderParagraph } from "./reader-paragraph";
import { splitParagraphs } from "./split-paragraphs";

const MAX_READER_LENGTH = 20_000;

/** Kept in memory only, since the text may be a private letter. */
const readerText$ = observable("");

function ReaderEditor({ onRead }: { onRead: (paragraphs: string[]) => void }): ReactElement {
  const { t } = useTranslation();
  const text = useValue(readerText$);
  const setText = (value: string): void => readerText$.set(value);
  const canRead = !isBlank(text) && countCodePoints(text) <= MAX_READER_LENGTH;
  return (
    <>
      <ScrollContent>
        <AppText color="muted">{t("reader.help")}</AppText>
        <Card style={styles.editor}>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            multiline
            label={t("reader.input")}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <View style={layout.wrap}>
            <PasteButton text={text} onChangeText={setText} />
            {text !== "" && (
              <Button
                isCompact
                variant="plain"
                label={t("common.clear")}
                onPress={() => setText("")}
              />
            )}
          </View>
        </Card>
      </ScrollContent>
      <View style={layout.footer}>
        <LengthNotice text={text} maxLength={MAX_READER_LENGTH} />
        <Button
          label={t("reader.read")}
          disabled={!canRead}
          onPress={() => onRead(splitParagraphs(text))}
        />
      </View>
    </>
  );
}

export function ReaderScreen(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [paragraphs, setParagraphs] = useState<string[] | null>(null);
  if (!paragraphs)
    return (
      <Screen title={t("reader.title")}>
        <ReaderEditor onRead={setParagraphs} />
      </Screen>
    );

  return (
    <Screen
      title={t("reader.title")}
      actions={
        <Button
          isCompact
          variant="plain"
          label={t("reader.edit")}
          onPress={() => setParagraphs(null)}
        />
      }
    >
      <FlatList
        data={paragraphs}
        renderItem={({ item }) => <ReaderParagraph text={item} />}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={5}
        style={{ backgroundColor: palette.card }}
        contentContainerStyle={layout.content}
        ListHeaderComponent={
          <AppText size="small" color="muted">
            {t("reader.hint")}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, paddingVertical: 8 },
  input: { flexGrow: 1, height: 96 },
});
