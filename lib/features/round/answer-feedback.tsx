import diffText from "fast-diff";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, type Tone } from "@/lib/components/card";
import { PlayButton } from "@/lib/components/playback-controls";
import { AppText, InlineText } from "@/lib/components/text";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { normalizeFrench } from "@/lib/language/french";
import { layout } from "@/lib/theme/layout";
import { gradeResponse, type Verdict } from "./grading";
import type { Question } from "./question";

type Props = { question: Question; response: string };

const VERDICT_TONES: Record<Verdict, Tone> = {
  correct: "correct",
  accentWarning: "hint",
  wrong: "wrong",
};

function toDiffInput(text: string): string {
  return normalizeFrench(text).replace(/[\s.?!]+$/, "");
}

/** The response, with its extra letters struck out and its missing letters underlined. */
function ResponseDiff({ question, response }: Props): ReactElement {
  const { t } = useTranslation();
  const parts = diffText(toDiffInput(response), toDiffInput(question.answer), undefined, true);
  return (
    <AppText testID="response-diff" size="small">
      {`${t("round.yourAnswer")} `}
      {parts.map(([operation, text], index) => {
        if (operation === diffText.EQUAL) return text;
        const isMissing = operation === diffText.INSERT;
        return (
          <InlineText
            key={index}
            font="bold"
            color={isMissing ? "correct" : "wrong"}
            style={isMissing ? styles.missing : styles.extra}
          >
            {text}
          </InlineText>
        );
      })}
    </AppText>
  );
}

export function AnswerFeedback({ question, response }: Props): ReactElement {
  const { t } = useTranslation();
  const verdict = gradeResponse(question, response);
  useAnnouncement(t(`round.verdicts.${verdict}`));
  const isTyped = question.kind === "typed" || question.kind === "digits";
  return (
    <Card
      role="alert"

      tone={VERDICT_TONES[verdict]}
      style={[layout.row, styles.card]}
    >
      <View style={layout.fill}>
        <AppText font="bold" color={VERDICT_TONES[verdict]}>
          {t(`round.verdicts.${verdict}`)}
        </AppText>
        {(isTyped || question.kind === "wordOrder") && (
          <AppText lang="fr" size="row" font="bold">
            {question.answer}
          </AppText>
        )}
        {isTyped && verdict !== "correct" && (
          <ResponseDiff question={question} response={response} />
        )}
        {question.explanation !== undefined && <AppText>{question.explanation}</AppText>}
      </View>
      {question.utterance && !question.isListening && <PlayButton utterance={question.utterance} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8 },
  missing: { textDecorationLine: "underline" },
  extra: { textDecorationLine: "line-through" },
});
