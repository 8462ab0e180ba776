import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { getWeeksInMonth } from "date-fns/getWeeksInMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createRange } from "@/lib/collections";
import { RoundButton } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { Heading } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { DayMarker, WeekdayLabel } from "./day-marker";
import { DAYS_PER_WEEK, type WeekOptions } from "./statistics";

export function StudyCalendar({
  today,
  weekOptions,
}: {
  today: string;
  weekOptions: WeekOptions;
}): ReactElement {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(startOfMonth(parseISO(today)), monthOffset);
  const days = createRange(getWeeksInMonth(month, weekOptions) * DAYS_PER_WEEK).map((offset) =>
    addDays(startOfWeek(month, weekOptions), offset),
  );

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <RoundButton
          icon="previous"
          label={t("calendar.previousMonth")}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Heading
          color="text"
          isCentered
          style={layout.fill}
        >{`${t("calendar.months").split(" ")[month.getMonth()]} ${month.getFullYear()}`}</Heading>
        <RoundButton
          icon="forward"
          label={t("calendar.nextMonth")}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <View key={day.getDay()} style={styles.cell}>
            <WeekdayLabel day={day} />
          </View>
        ))}
        {days.map((day) => (
          <View key={day.getTime()} style={styles.cell}>
            {day.getMonth() === month.getMonth() && <DayMarker day={day} today={today} />}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8, gap: 0 },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 6 },
  cell: { width: "14.28%", alignItems: "center" },
});
