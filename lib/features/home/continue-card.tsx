import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { listLessons } from "@/lib/catalog/course";
import { PressableCard } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { LinkCard } from "@/lib/components/link-card";
import { AppText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { learnerData$, settings$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { LessonIllustration } from "../course/lesson-illustration";
import { getLessonTitle } from "../course/lesson-title";
import { findContinueLesson } from "../course/recommendation";

const MIN_HEIGHT_FOR_IMAGE = 780;

export function ContinueCard(): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const { height } = useWindowDimensions();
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
      style={[styles.card, { backgroundColor: palette.accentFill }]}
    >
      {lesson.kind === "conversation" && height >= MIN_HEIGHT_FOR_IMAGE && (
        <LessonIllustration lesson={lesson} />
      )}
      <View style={[layout.row, styles.caption]}>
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
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderWidth: 0 },
  caption: { padding: 16 },
  playDisc: { width: 48, height: 48, borderRadius: 24 },
});
