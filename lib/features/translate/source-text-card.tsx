import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_TRANSLATION_LENGTH, type SpokenLanguage } from "@/lib/backend/protocol";
import { RoundButton } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { PasteButton } from "@/lib/components/paste-button";
import { AppText } from "@/lib/components/text";
import { TextField } from "@/lib/components/text-field";
import { countCodePoints } from "@/lib/language/text";
import { layout } from "@/lib/theme/layout";

type Props = {
  text: string;
  language: SpokenLanguage;
  onChangeText: (text: string) => void;
  onPressMicrophone: () => void;
};

export function SourceTextCard({
  text,
  language,
  onChangeText,
  onPressMicrophone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  return (
    <Card style={styles.card}>
      <View style={styles.inputRow}>
        <TextField
          multiline
          label={t(`translate.input.${language}`)}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {text !== "" && (
          <RoundButton icon="close" label={t("common.clear")} onPress={() => onChangeText("")} />
        )}
      </View>
      <View style={layout.wrap}>
        <PasteButton text={text} onChangeText={onChangeText} />
        <AppText
          size="caption"
          color={length > MAX_TRANSLATION_LENGTH ? "wrong" : "muted"}
          maxFontSizeMultiplier={1.2}
          style={styles.counter}
        >
          {`${length} / ${MAX_TRANSLATION_LENGTH}`}
        </AppText>
        <RoundButton
          variant="primary"
          icon="microphone"
          label={t("voiceInput.open")}
          onPress={onPressMicrophone}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8, paddingTop: 4, gap: 0 },
  inputRow: { flexDirection: "row", paddingLeft: 8 },
  input: { flex: 1, minHeight: 84, maxHeight: 180 },
  counter: { flexGrow: 1, textAlign: "right" },
});
