import { useValue } from "@legendapp/state/react";
import type { Day } from "date-fns";
import { parseISO } from "date-fns/parseISO";
import { useCalendars, Weekday } from "expo-localization";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listLessons } from "@/lib/catalog/course";
import { LEVELS } from "@/lib/catalog/lesson";
import { sumValues } from "@/lib/collections";
import { Card } from "@/lib/components/card";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText, Heading } from "@/lib/components/text";
import { useIsLargeText } from "@/lib/hooks/use-is-large-text";
import { useToday } from "@/lib/hooks/use-today";
import { formatInteger } from "@/lib/language/number-format";
import { learnerData$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { LessonCompletion } from "../course/lesson-completion";
import { computeBestStreak, computeStreak } from "../habit/streak";
import { toWholeMinutes } from "../habit/study-time";
import { listCards } from "../review/cards";
import { BarChart } from "./bar-chart";
import { computeReviewForecast, computeWeeklyMinutes } from "./statistics";
import { StudyCalendar } from "./study-calendar";

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const days = useValue(learnerData$.days);
  const cards = useValue(listCards);
  const [{ firstWeekday }] = useCalendars();
  // expo-localization counts Sunday as 1, and date-fns as 0.
  const weekOptions = { weekStartsOn: ((firstWeekday ?? Weekday.MONDAY) - 1) as Day };
  const totals = [
    { label: t("progress.streak"), value: computeStreak(days, today) },
    { label: t("progress.bestStreak"), value: computeBestStreak(days) },
    {
      label: t("progress.totalMinutes"),
      value: toWholeMinutes(sumValues(Object.values(days).map((day) => day.seconds))),
    },
  ];

  return (
    <Screen title={t("common.progress")}>
      <ScrollContent>
        <View style={[layout.stack, !isLargeText && styles.totalsRow]}>
          {totals.map(({ label, value }) => (
            <Card
              key={label}
              accessible
              testID="total"
              style={[styles.total, !isLargeText && layout.fill]}
            >
              <AppText size="title" font="bold" color="hint">
                {formatInteger(value)}
              </AppText>
              <AppText size="small" color="muted" isCentered>
                {label}
              </AppText>
            </Card>
          ))}
        </View>
        <StudyCalendar today={today} weekOptions={weekOptions} />
        <BarChart
          title={t("progress.weeklyMinutes")}
          color="accentFill"
          bars={computeWeeklyMinutes(days, parseISO(today), weekOptions)}
        />
        <Card>
          <Heading color="text">{t("progress.lessonsByLevel")}</Heading>
          {LEVELS.map((level) => (
            <View key={level}>
              <AppText>{t(`learn.levels.${level}`)}</AppText>
              <LessonCompletion
                lessons={listLessons().filter((lesson) => lesson.level === level)}
              />
            </View>
          ))}
        </Card>
        <BarChart
          title={t("progress.reviewForecast")}
          color="hintFill"
          bars={computeReviewForecast(cards, parseISO(today))}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  totalsRow: { flexDirection: "row" },
  total: { alignItems: "center", padding: 8, gap: 0 },
});
