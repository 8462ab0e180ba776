import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, RoundButton } from "@/lib/components/button";
import { QueryBoundary } from "@/lib/components/query-boundary";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { StepProgress } from "@/lib/components/step-progress";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { usePressGuard } from "@/lib/hooks/use-press-guard";
import { layout } from "@/lib/theme/layout";
import { useStudyTimer } from "../habit/use-study-timer";
import { Flashcard } from "./flashcard";
import { GradeButtons } from "./grade-buttons";
import { loadReviewBatch, type ReviewItem } from "./review-batch";
import { ReviewFinished } from "./review-finished";
import { type ReviewAction, useReviewQueue } from "./use-review-queue";

function ReviewBatch({
  batch,
  onContinue,
}: {
  batch: ReviewItem[];
  onContinue: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { item, completedCount, totalCount, applyAction, undoAction } = useReviewQueue(batch);
  const [showsBack, setShowsBack] = useState(false);
  const runGuarded = usePressGuard();
  useStudyTimer(item ? completedCount : null);

  function handleAction(action: ReviewAction): void {
    runGuarded(() => {
      applyAction(action);
      setShowsBack(false);
    });
  }

  function handleUndo(): void {
    undoAction();
    setShowsBack(true);
  }

  const actions = batch.length > 0 && (
    <>
      <RoundButton
        icon="undo"
        label={t("review.undo")}
        disabled={completedCount === 0}
        onPress={handleUndo}
      />
      <RoundButton
        icon="delete"
        label={t("review.remove")}
        disabled={!item}
        onPress={() => handleAction("remove")}
      />
    </>
  );
  if (!item)
    return (
      <Screen title={t("review.title")} actions={actions}>
        <ReviewFinished onContinue={onContinue} />
      </Screen>
    );

  return (
    <Screen title={t("review.title")} actions={actions}>
      <StepProgress step={completedCount + 1} stepCount={totalCount} />
      <ScrollContent>
        <Flashcard
          key={`${completedCount}:${showsBack}`}
          content={item.content}
          showsBack={showsBack}
        />
      </ScrollContent>
      <View style={layout.footer}>
        {!showsBack && (
          <Button
            label={t("review.showAnswer")}
            onPress={() => runGuarded(() => setShowsBack(true))}
          />
        )}
        {showsBack && item.isRepeat && (
          <Button label={t("common.next")} onPress={() => handleAction("next")} />
        )}
        {showsBack && !item.isRepeat && <GradeButtons card={item.card} onGrade={handleAction} />}
      </View>
    </Screen>
  );
}

function ReviewLoader({
  startTime,
  onContinue,
}: {
  startTime: number;
  onContinue: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useDictionaryQuery(loadReviewBatch, startTime);
  if (query.data) return <ReviewBatch batch={query.data} onContinue={onContinue} />;
  return (
    <Screen title={t("review.title")}>
      <QueryBoundary query={query} />
    </Screen>
  );
}

export function ReviewScreen(): ReactElement {
  const [startTime, setStartTime] = useState(Date.now);
  return (
    <ReviewLoader
      key={startTime}
      startTime={startTime}
      onContinue={() => setStartTime(Date.now())}
    />
  );
}
