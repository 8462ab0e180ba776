import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_QUESTION_LENGTH } from "@/lib/backend/protocol";
import { RoundButton } from "@/lib/components/button";
import { LengthNotice } from "@/lib/components/length-notice";
import { Notice } from "@/lib/components/notice";
import { AppText } from "@/lib/components/text";
import { FieldPill, TextField } from "@/lib/components/text-field";
import { useServices } from "@/lib/contexts/services";
import { usePressGuard } from "@/lib/hooks/use-press-guard";
import { useToday } from "@/lib/hooks/use-today";
import { countCodePoints, isBlank } from "@/lib/language/text";
import { layout } from "@/lib/theme/layout";
import { countMessagesSent, DAILY_MESSAGE_LIMIT, sendQuestion, stopAnswer } from "./tutor-chat";
import { tutorDraft$ } from "./tutor-draft";

/** Emptying the box also drops the context, which belonged to the prefilled question. */
function updateDraftText(text: string): void {
  tutorDraft$.set((draft) => (text === "" ? { text } : { ...draft, text }));
}

export function TutorComposer({ isAnswering }: { isAnswering: boolean }): ReactElement {
  const { t } = useTranslation();
  const { tutorClient, isOnline$ } = useServices();
  const today = useToday();
  const runGuarded = usePressGuard();
  const isOnline = useValue(isOnline$);
  const { text, context } = useValue(tutorDraft$);
  const isLimitReached = useValue(() => countMessagesSent(today) >= DAILY_MESSAGE_LIMIT);
  const isEnabled = isOnline && !isLimitReached;
  const canSend = isEnabled && !isBlank(text) && countCodePoints(text) <= MAX_QUESTION_LENGTH;

  function sendDraft(): void {
    void sendQuestion(tutorClient, text, context);
    updateDraftText("");
  }

  return (
    <View style={layout.footer}>
      {!isOnline && <Notice icon="offline" message={t("tutor.offline")} />}
      {isLimitReached && (
        <Notice icon="info" message={t("tutor.limitReached", { limit: DAILY_MESSAGE_LIMIT })} />
      )}
      <LengthNotice text={text} maxLength={MAX_QUESTION_LENGTH} />
      <FieldPill style={styles.pill}>
        <TextField
          multiline
          label={t("tutor.input")}
          value={text}
          onChangeText={updateDraftText}
          readOnly={!isEnabled}
          aria-disabled={!isEnabled}
          style={styles.input}
        />
        {isAnswering ? (
          <RoundButton
            variant="tinted"
            icon="stop"
            label={t("tutor.stop")}
            onPress={() => runGuarded(stopAnswer)}
          />
        ) : (
          <RoundButton
            variant="primary"
            icon="send"
            label={t("tutor.send")}
            disabled={!canSend}
            onPress={() => runGuarded(sendDraft)}
          />
        )}
      </FieldPill>
      <AppText size="caption" color="muted" isCentered maxFontSizeMultiplier={1.3}>
        {t("tutor.disclosure")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignItems: "flex-end" },
  input: { flex: 1, maxHeight: 132 },
});
