import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { AppText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import type { StudyDay } from "@/lib/storage/schema";
import { layout } from "@/lib/theme/layout";
import { toWholeMinutes } from "../habit/study-time";

const SIZE = 120;
const STROKE_WIDTH = 11;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const ANIMATION_DURATION_MS = 500;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function GoalRing({ day }: { day: StudyDay }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isFocused = useIsFocused();
  const minutes = toWholeMinutes(day.seconds);
  const fraction = Math.min(1, day.seconds / (day.goalMinutes * 60));
  const animatedFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));

  useEffect(() => {
    if (isFocused) animatedFraction.set(withTiming(fraction, { duration: ANIMATION_DURATION_MS }));
  }, [animatedFraction, fraction, isFocused]);

  return (
    <View
      accessible
      role="img"
      aria-label={t("home.ringLabel", { minutes, goal: day.goalMinutes })}
      style={[layout.centered, styles.container]}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={palette.track} />
          <AnimatedCircle
            {...RING}
            stroke={day.goalMet ? palette.hintFill : palette.accentFill}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText
        size="row"
        font="bold"
        maxFontSizeMultiplier={1.1}
      >{`${minutes} / ${day.goalMinutes}`}</AppText>
      <AppText size="small" color="muted" maxFontSizeMultiplier={1.2} style={styles.unit}>
        {t("home.minutesUnit")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  unit: { marginTop: -6 },
});
