import { useValue } from "@legendapp/state/react";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { LoadingIndicator } from "@/lib/components/loading-indicator";
import { AppText } from "@/lib/components/text";
import { CopyAndShareButtons } from "@/lib/components/text-actions";
import { usePalette } from "@/lib/contexts/palette";
import { useServices } from "@/lib/contexts/services";
import type { ChatMessage } from "@/lib/storage/schema";
import { layout } from "@/lib/theme/layout";
import { RADIUS } from "@/lib/theme/metrics";
import { Markdown } from "../word-lookup/markdown";
import { isMessagePending, requestAnswer, streamingText$ } from "./tutor-chat";

type Props = { message: ChatMessage; canRetry: boolean };

function AnswerBubble({ message, canRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { tutorClient } = useServices();
  const text = useValue(() => (isMessagePending(message) ? streamingText$.get() : message.text));
  return (
    <Card testID="tutor-answer" style={styles.answer}>
      {text !== "" && <Markdown source={text} />}
      {message.status === "sending" && <LoadingIndicator label={t("tutor.thinking")} />}
      {message.status === "done" && (
        <View style={styles.actions}>
          <CopyAndShareButtons text={text} />
        </View>
      )}
      {message.status === "failed" && (
        <View style={layout.wrap}>
          <AppText role="alert" size="small" color="wrong" style={layout.grow}>
            {t(text === "" ? "tutor.failed" : "tutor.incomplete")}
          </AppText>
          <Button
            isCompact
            variant="tinted"
            icon="retry"
            label={t("common.retry")}
            disabled={!canRetry}
            onPress={() => void requestAnswer(tutorClient, message.id)}
          />
        </View>
      )}
    </Card>
  );
}

export const ChatBubble = memo(function ChatBubble({ message, canRetry }: Props): ReactElement {
  const palette = usePalette();
  if (message.role === "assistant") return <AnswerBubble message={message} canRetry={canRetry} />;
  return (
    <View style={[styles.question, { backgroundColor: palette.accentFill }]}>
      <AppText color="onAccent" selectable>
        {message.text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  question: {
    alignSelf: "flex-end",
    maxWidth: "88%",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.sheet,
    borderBottomRightRadius: 4,
  },
  answer: { paddingVertical: 12, borderRadius: RADIUS.sheet, borderBottomLeftRadius: 4 },
  actions: { flexDirection: "row", justifyContent: "flex-end", margin: -8 },
});
