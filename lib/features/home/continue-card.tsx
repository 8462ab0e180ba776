import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listLessons } from "@/lib/catalog/course";
import { PressableCard } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { LinkCard } from "@/lib/components/link-card";
import { AppText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { learnerData$, settings$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { getLessonTitle } from "../course/lesson-title";
import { findContinueLesson } from "../course/recommendation";

export function ContinueCard(): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const lesson = useValue(() =>
    findContinueLesson(listLessons(), learnerData$.lessons.get(), settings$.startLevel.get()),
  );
  if (!lesson) {
    return (
      <LinkCard
        icon="practice"
        title={t("home.courseFinished")}
        description={t("home.courseFinishedHelp")}
        onPress={() => router.push("/practice")}
      />
    );
  }
  return (
    <PressableCard
      onPress={() => router.push(`/lesson/${lesson.id}`)}
      style={[layout.row, styles.card, { backgroundColor: palette.accentFill }]}
    >
      <View style={layout.fill}>
        <AppText size="small" color="onAccent">
          {[t("home.continue"), t(`learn.sections.${lesson.kind}`), lesson.level].join(" · ")}
        </AppText>
        <AppText size="row" font="bold" color="onAccent">
          {getLessonTitle(lesson, i18n.language)}
        </AppText>
      </View>
      <View style={[layout.centered, styles.playDisc, { backgroundColor: palette.onAccent }]}>
        <Icon name="play" size={32} color="accentFill" />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
  playDisc: { width: 48, height: 48, borderRadius: 24 },
});
