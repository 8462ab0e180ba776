import { useValue } from "@legendapp/state/react";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { EmptyState } from "@/lib/components/empty-state";
import { navigateBack, ScrollContent } from "@/lib/components/screen";
import { layout } from "@/lib/theme/layout";
import { View } from "react-native";
import { listCards } from "./cards";
import { selectDueCards } from "./scheduler";

export function ReviewFinished({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  const cards = useValue(listCards);
  const dueCount = selectDueCards(cards, Date.now()).length;

  function describeNextReview(): string {
    if (cards.length === 0) return t("review.emptyHelp");
    if (dueCount > 0) return t("review.dueCount", { value: dueCount });
    const nextDueAt = cards.reduce((earliest, card) => Math.min(earliest, card.dueAt), Infinity);
    const days = differenceInCalendarDays(nextDueAt, Date.now());
    return days === 1 ? t("review.nextTomorrow") : t("review.nextInDays", { value: days });
  }

  return (
    <>
      <ScrollContent>
        <EmptyState
          pose={cards.length > 0 ? "happy" : "neutral"}
          title={t(cards.length > 0 ? "review.finished" : "review.empty")}
          message={describeNextReview()}
        />
      </ScrollContent>
      <View style={layout.footer}>
        <Button
          variant="secondary"
          icon="practice"
          label={t("practice.title")}
          onPress={() => router.push("/practice")}
        />
        {dueCount > 0 ? (
          <Button label={t("review.continue")} onPress={onContinue} />
        ) : (
          <Button label={t("common.done")} onPress={navigateBack} />
        )}
      </View>
    </>
  );
}
