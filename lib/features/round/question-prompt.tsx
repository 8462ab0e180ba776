import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { PlayButton } from "@/lib/components/playback-controls";
import { AppText } from "@/lib/components/text";
import { useServices } from "@/lib/contexts/services";
import { layout } from "@/lib/theme/layout";
import type { Question } from "./question";

const MAX_DISPLAY_SIZE_LENGTH = 24;

export function QuestionPrompt({ question }: { question: Question }): ReactElement {
  const { player } = useServices();
  const { prompt, stimulus, hint } = question;
  const utterance = question.isListening ? question.utterance : undefined;
  useEffect(() => {
    if (utterance) void player.playUtterance(utterance);
  }, [player, utterance]);

  return (
    <View testID={`question-${question.id}`} style={[layout.centered, styles.container]}>
      <AppText color={stimulus ? "muted" : "text"} size={stimulus ? "body" : "row"} isCentered>
        {prompt}
      </AppText>
      {stimulus && (
        <AppText
          testID="stimulus"
          lang={stimulus.lang}
          size={stimulus.text.length > MAX_DISPLAY_SIZE_LENGTH ? "title" : "display"}
          font="bold"
          isCentered
        >
          {stimulus.text}
        </AppText>
      )}
      {utterance && <PlayButton isLarge utterance={utterance} />}
      {hint !== undefined && (
        <AppText color="muted" isCentered>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: 8 },
});
