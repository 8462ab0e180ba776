import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { toLocalDate } from "@/lib/dates";
import { learnerData$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { toWholeMinutes } from "../habit/study-time";

const DIAMETER = 32;

export function WeekdayLabel({ day }: { day: Date }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText aria-hidden size="caption" color="muted" isCentered maxFontSizeMultiplier={1.2}>
      {t("calendar.weekdays").split(" ")[day.getDay()]}
    </AppText>
  );
}

/** A day of the month: filled if its goal was met, tinted after some study, outlined if today. */
export function DayMarker({ day, today }: { day: Date; today: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const date = toLocalDate(day);
  const minutes = useValue(() => toWholeMinutes(learnerData$.days[date].seconds.get() ?? 0));
  const isGoalMet = useValue(() => learnerData$.days[date].goalMet.get());
  const tint = minutes > 0 ? palette.accentTint : undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={t(isGoalMet ? "calendar.dayMet" : "calendar.day", { date, minutes })}
      style={[
        layout.centered,
        styles.marker,
        {
          backgroundColor: isGoalMet ? palette.accentFill : tint,
          borderColor: date === today ? palette.accent : "transparent",
        },
      ]}
    >
      <AppText
        size="small"
        font={isGoalMet ? "bold" : "regular"}
        color={isGoalMet ? "onAccent" : "text"}
        maxFontSizeMultiplier={1.1}
      >
        {day.getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: DIAMETER, height: DIAMETER, borderRadius: DIAMETER / 2, borderWidth: 2 },
});
