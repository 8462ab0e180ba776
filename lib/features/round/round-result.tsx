import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { EmptyState } from "@/lib/components/empty-state";
import { ScrollContent } from "@/lib/components/screen";
import { AppText, Heading } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { PASSING_SCORE } from "./grading";
import type { Question } from "./question";

type Props = {
  score: number;
  message?: string;
  mistakes: Question[];
  onRetry: () => void;
  onExit: () => void;
};

export function RoundResult({ score, message, mistakes, onRetry, onExit }: Props): ReactElement {
  const { t } = useTranslation();
  const hasPassed = score >= PASSING_SCORE;
  return (
    <>
      <ScrollContent>
        <Card style={styles.scoreCard}>
          <EmptyState
            pose={hasPassed ? "happy" : "puzzled"}
            title={t(hasPassed ? "round.passed" : "round.failed")}
            message={message}
          >
            <AppText
              testID="score"
              size="display"
              font="bold"
              color="hint"
            >{`${score} / 100`}</AppText>
          </EmptyState>
        </Card>
        {mistakes.length > 0 && (
          <View style={layout.stack}>
            <Heading>{t("round.mistakes")}</Heading>
            {mistakes.map(({ id, prompt, stimulus, answer, explanation }) => (
              <Card key={id} testID="mistake" style={styles.mistake}>
                <AppText lang={stimulus?.lang} color="muted">
                  {stimulus?.text ?? prompt}
                </AppText>
                <AppText lang="fr" font="bold" color="correct">
                  {answer}
                </AppText>
                {explanation !== undefined && <AppText size="small">{explanation}</AppText>}
              </Card>
            ))}
          </View>
        )}
      </ScrollContent>
      <View style={[layout.footer, layout.wrap]}>
        <Button
          variant={hasPassed ? "secondary" : "primary"}
          icon="retry"
          label={t("common.retry")}
          onPress={onRetry}
          style={layout.grow}
        />
        <Button
          variant={hasPassed ? "primary" : "secondary"}
          label={t("common.done")}
          onPress={onExit}
          style={layout.grow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scoreCard: { flexGrow: 1, padding: 0 },
  mistake: { paddingVertical: 8, gap: 0 },
});
