import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getTargetLanguage, MAX_QUESTION_LENGTH } from "@/lib/backend/protocol";
import { Button, RoundButton } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { PlayButton } from "@/lib/components/playback-controls";
import { AppText, type AppTextProps } from "@/lib/components/text";
import { CopyAndShareButtons } from "@/lib/components/text-actions";
import { countCodePoints } from "@/lib/language/text";
import type { TranslationRecord } from "@/lib/storage/schema";
import { layout } from "@/lib/theme/layout";
import { openTutor } from "../tutor/tutor-draft";
import { SpokenText, TappableWords } from "../word-lookup/french-text";
import { isStarred, toggleStar } from "./history";
import { LargeTextModal } from "./large-text-modal";
import { useTextUtterance } from "./use-text-utterance";

type Props = { record: TranslationRecord; isStale?: boolean; showsInput?: boolean };

function TranslationActions({ record }: { record: TranslationRecord }): ReactElement {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const hasStar = useValue(() => isStarred(record));

  function askTutor(): void {
    const { input, output } = record;
    const question = t("tutor.translationQuestion", { input, output });
    const fitsInput = countCodePoints(question) <= MAX_QUESTION_LENGTH;
    openTutor(fitsInput ? question : t("tutor.longTranslationQuestion"), `${input} → ${output}`);
  }

  return (
    <View style={styles.actions}>
      <View style={styles.iconButtons}>
        <CopyAndShareButtons text={record.output} />
        <RoundButton
          icon={hasStar ? "starred" : "unstarred"}
          variant={hasStar ? "plain" : "neutral"}
          label={t(hasStar ? "translate.unstar" : "translate.star")}
          onPress={() => toggleStar(record)}
        />
        <RoundButton
          icon="enlarge"
          label={t("translate.showLarge")}
          onPress={() => setIsEnlarged(true)}
        />
      </View>
      <Button isCompact variant="plain" icon="tutor" label={t("tutor.ask")} onPress={askTutor} />
      {isEnlarged && (
        <LargeTextModal
          text={record.output}
          lang={getTargetLanguage(record.direction)}
          onDismiss={() => setIsEnlarged(false)}
        />
      )}
    </View>
  );
}

export function TranslationCard({ record, isStale, showsInput }: Props): ReactElement {
  const isFrenchOutput = record.direction === "km_fr";
  const [fr, km] = isFrenchOutput ? [record.output, record.input] : [record.input, record.output];
  const utterance = useTextUtterance(fr, km);
  const outputProps: AppTextProps = {
    testID: "translation-output",
    size: "title",
    color: isStale ? "muted" : "text",
  };
  const inputProps: AppTextProps = { color: "muted" };
  const frenchProps = { ...(isFrenchOutput ? outputProps : inputProps), style: layout.fill };

  const frenchRow = (
    <View style={layout.row}>
      {utterance.text === fr ? (
        <SpokenText utterance={utterance} {...frenchProps} />
      ) : (
        <AppText {...frenchProps}>
          <TappableWords text={fr} />
        </AppText>
      )}
      <PlayButton utterance={utterance} />
    </View>
  );

  return (
    <Card style={styles.card}>
      {isFrenchOutput && showsInput && (
        <AppText lang="km" {...inputProps}>
          {km}
        </AppText>
      )}
      {frenchRow}
      {!isFrenchOutput && (
        <AppText lang="km" selectable {...outputProps}>
          {km}
        </AppText>
      )}
      <TranslationActions record={record} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 4, gap: 4 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginHorizontal: -12,
  },
  iconButtons: { flexDirection: "row" },
});
