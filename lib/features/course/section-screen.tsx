import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listLessons } from "@/lib/catalog/course";
import type { LessonKind, LessonSummary } from "@/lib/catalog/lesson";
import { groupBy } from "@/lib/collections";
import { Icon, type IconName } from "@/lib/components/icon";
import { LinkCard } from "@/lib/components/link-card";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText, Heading } from "@/lib/components/text";
import { Tile, TileGrid } from "@/lib/components/tile";
import { learnerData$, settings$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import type { ColorName } from "@/lib/theme/palettes";
import { LessonIllustration } from "./lesson-illustration";
import { getLessonTitle } from "./lesson-title";
import { findRecommendedLesson, getLessonState, type LessonState } from "./recommendation";

const STATE_STYLES: Record<LessonState, { icon: IconName; color: ColorName }> = {
  done: { icon: "correct", color: "correct" },
  inProgress: { icon: "inProgress", color: "hint" },
  recommended: { icon: "recommended", color: "accent" },
  locked: { icon: "locked", color: "muted" },
};

const LessonTile = memo(function LessonTile({
  lesson,
  state,
}: {
  lesson: LessonSummary;
  state: LessonState;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const { icon, color } = STATE_STYLES[state];
  return (
    <Tile
      title={getLessonTitle(lesson, i18n.language)}
      illustration={<LessonIllustration lesson={lesson} />}
      onPress={() => router.push(`/lesson/${lesson.id}`)}
    >
      <View style={[layout.row, styles.state]}>
        <Icon name={icon} size={18} color={color} />
        <AppText size="small" color={color} style={layout.fill}>
          {t(`learn.states.${state}`)}
        </AppText>
      </View>
    </Tile>
  );
});

export function SectionScreen({ kind }: { kind: LessonKind }): ReactElement {
  const { t } = useTranslation();
  const progress = useValue(learnerData$.lessons);
  const startLevel = useValue(settings$.startLevel);
  const lessons = listLessons().filter((lesson) => lesson.kind === kind);
  const recommendedId = findRecommendedLesson(lessons, progress, startLevel)?.id;

  return (
    <Screen title={t(`learn.sections.${kind}`)}>
      <ScrollContent>
        {kind === "numbers" && (
          <LinkCard
            icon="drill"
            title={t("drill.title")}
            description={t("drill.description")}
            onPress={() => router.push("/drill")}
          />
        )}
        {Array.from(
          groupBy(lessons, (lesson) => lesson.level),
          ([level, levelLessons]) => (
            <View key={level} style={layout.stack}>
              <Heading>{t(`learn.levels.${level}`)}</Heading>
              <TileGrid>
                {levelLessons.map((lesson) => (
                  <LessonTile
                    key={lesson.id}
                    lesson={lesson}
                    state={getLessonState(lesson.id, progress, recommendedId)}
                  />
                ))}
              </TileGrid>
            </View>
          ),
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { gap: 4 },
});
