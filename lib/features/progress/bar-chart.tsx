import { lightFormat } from "date-fns/lightFormat";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/lib/components/card";
import { AppText, Heading } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import type { ColorName } from "@/lib/theme/palettes";
import type { DatedValue } from "./statistics";

const BAR_HEIGHT = { min: 3, max: 88 };

export function BarChart({
  title,
  bars,
  color,
}: {
  title: string;
  bars: DatedValue[];
  color: ColorName;
}): ReactElement {
  const palette = usePalette();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Card>
      <Heading color="text">{title}</Heading>
      <View style={styles.chart}>
        {bars.map(({ day, value }) => {
          const label = lightFormat(day, "d/M");
          const barStyle = {
            height: Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * value) / maxValue),
            backgroundColor: palette[value > 0 ? color : "track"],
          };
          return (
            <View
              key={label}
              accessible
              role="img"
              aria-label={`${title}, ${label}: ${value}`}
              style={styles.column}
            >
              <AppText size="caption" font="bold" maxFontSizeMultiplier={1.1}>
                {value}
              </AppText>
              <View style={[styles.bar, barStyle]} />
              <AppText size="caption" color="muted" maxFontSizeMultiplier={1.1}>
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center" },
  bar: { width: "60%", borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
