import { useValue } from "@legendapp/state/react";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createRange } from "@/lib/collections";
import { PressableCard } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { AppText } from "@/lib/components/text";
import { learnerData$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { computeStreak } from "../habit/streak";
import { getStudyDay } from "../habit/study-days";
import { DayMarker, WeekdayLabel } from "../progress/day-marker";
import { DAYS_PER_WEEK } from "../progress/statistics";
import { GoalRing } from "./goal-ring";

export function TodayCard({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const studyDay = useValue(() => getStudyDay(today));
  const streak = useValue(() => computeStreak(learnerData$.days.get(), today));
  const pastWeek = createRange(DAYS_PER_WEEK).map((index) =>
    addDays(parseISO(today), index + 1 - DAYS_PER_WEEK),
  );

  return (
    <PressableCard onPress={() => router.push("/progress")}>
      <View style={[layout.row, styles.summary]}>
        <GoalRing day={studyDay} />
        <View style={layout.fill}>
          <View style={styles.streak}>
            <Icon name="streak" size={36} color={streak > 0 ? "hintFill" : "muted"} />
            <AppText
              testID="streak"
              size="display"
              font="bold"
              color={streak > 0 ? "hint" : "muted"}
            >
              {streak}
            </AppText>
          </View>
          <AppText maxFontSizeMultiplier={1.3}>{t("home.streak")}</AppText>
          <AppText size="small" font="bold" color="accent" maxFontSizeMultiplier={1.3}>
            {t("home.seeProgress")}
          </AppText>
        </View>
      </View>
      <View style={styles.week}>
        {pastWeek.map((day) => (
          <View key={day.getTime()}>
            <WeekdayLabel day={day} />
            <DayMarker day={day} today={today} />
          </View>
        ))}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 16 },
  streak: { flexDirection: "row", alignItems: "center", marginLeft: -6 },
  week: { flexDirection: "row", justifyContent: "space-between" },
});
