import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { LessonSummary } from "@/lib/catalog/lesson";
import { ProgressBar } from "@/lib/components/progress-bar";
import { AppText } from "@/lib/components/text";
import { learnerData$ } from "@/lib/storage/learner-data";

/** Shows how many of `lessons` are done. */
export function LessonCompletion({ lessons }: { lessons: LessonSummary[] }): ReactElement {
  const { t } = useTranslation();
  const doneCount = useValue(() => {
    const progress = learnerData$.lessons.get();
    return lessons.filter(({ id }) => progress[id]?.status === "done").length;
  });
  return (
    <View>
      <AppText size="small" color="muted">
        {t("learn.doneCount", { done: doneCount, total: lessons.length })}
      </AppText>
      <ProgressBar label={t("common.progress")} value={doneCount} max={lessons.length} />
    </View>
  );
}
