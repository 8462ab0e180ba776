import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { type Direction, getSourceLanguage, MAX_TRANSLATION_LENGTH } from "@/lib/backend/protocol";
import { Button, RoundButton } from "@/lib/components/button";
import { LengthNotice } from "@/lib/components/length-notice";
import { LinkCard } from "@/lib/components/link-card";
import { LoadingIndicator } from "@/lib/components/loading-indicator";
import { Notice } from "@/lib/components/notice";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText } from "@/lib/components/text";
import { useServices } from "@/lib/contexts/services";
import { countKhmerLetters, countLatinLetters, isMostlyKhmer } from "@/lib/language/khmer";
import { countCodePoints, removeInvisibleCharacters } from "@/lib/language/text";
import { DirectionToggle } from "./direction-toggle";
import { OfflineTranslation } from "./offline-translation";
import { SourceTextCard } from "./source-text-card";
import { TranslationCard } from "./translation-card";
import { useTranslator } from "./use-translator";
import { VoiceInputSheet } from "./voice-input-sheet";
import { WordMatches } from "./word-matches";

export function TranslateScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useValue(useServices().isOnline$);
  const [text, setText] = useState("");
  const [direction, setDirection] = useState<Direction>("km_fr");
  const [isVoiceSheetOpen, setIsVoiceSheetOpen] = useState(false);

  const input = removeInvisibleCharacters(text).trim();
  const isWithinLimit = countCodePoints(text) <= MAX_TRANSLATION_LENGTH;
  const { record, status, retryRequest } = useTranslator(
    input,
    direction,
    isOnline && isWithinLimit,
  );
  const suggestsFrenchSource =
    direction === "km_fr" && countLatinLetters(input) > countKhmerLetters(input);

  function updateInput(nextText: string, preferredDirection = direction): void {
    setText(nextText);
    setDirection(isMostlyKhmer(nextText) ? "km_fr" : preferredDirection);
  }

  function swapDirection(): void {
    const nextText = status === "done" && record ? record.output : text;
    updateInput(nextText, direction === "km_fr" ? "fr_km" : "km_fr");
  }

  return (
    <Screen
      isTab
      title={t("tabs.translate")}
      actions={
        <RoundButton
          icon="history"
          label={t("history.title")}
          onPress={() => router.push("/history")}
        />
      }
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <DirectionToggle direction={direction} onSwap={swapDirection} />
        <SourceTextCard
          text={text}
          language={getSourceLanguage(direction)}
          onChangeText={updateInput}
          onPressMicrophone={() => setIsVoiceSheetOpen(true)}
        />
        <LengthNotice text={text} maxLength={MAX_TRANSLATION_LENGTH} />
        {!isOnline && <Notice icon="offline" message={t("translate.offline")} />}
        {isOnline && suggestsFrenchSource && (
          <Button
            isCompact
            variant="secondary"
            icon="swap"
            label={t("translate.suggestFrench")}
            onPress={() => setDirection("fr_km")}
            style={styles.chip}
          />
        )}
        {status === "failed" && (
          <Button
            isCompact
            variant="danger"
            icon="retry"
            label={t("translate.retry")}
            onPress={retryRequest}
            style={styles.chip}
          />
        )}
        {status === "pending" && !record && <LoadingIndicator label={t("translate.pending")} />}
        {record && <TranslationCard record={record} isStale={status !== "done"} />}
        {isWithinLimit && input !== "" && (status === "idle" || status === "failed") && (
          <OfflineTranslation text={input} />
        )}
        {input === "" ? (
          <LinkCard
            icon="reader"
            title={t("reader.title")}
            description={t("reader.description")}
            onPress={() => router.push("/reader")}
          />
        ) : (
          <WordMatches text={input} />
        )}
        <AppText size="caption" color="muted" isCentered style={styles.disclosure}>
          {t("translate.disclosure")}
        </AppText>
      </ScrollContent>
      {isVoiceSheetOpen && (
        <VoiceInputSheet
          language={getSourceLanguage(direction)}
          onTranscript={updateInput}
          onDismiss={() => setIsVoiceSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingTop: 0, paddingBottom: 8 },
  chip: { alignSelf: "flex-start" },
  disclosure: { marginTop: "auto" },
});
