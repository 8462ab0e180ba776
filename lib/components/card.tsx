import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { RADIUS } from "@/lib/theme/metrics";
import { Touchable, type TouchableProps } from "./touchable";

export type Tone = "accent" | "hint" | "correct" | "wrong";

function useCardColors(tone: Tone | undefined): ViewStyle {
  const palette = usePalette();
  return {
    backgroundColor: palette[tone ? (`${tone}Tint` as const) : "card"],
    borderColor: palette[tone ?? "border"],
  };
}

export function Card({ tone, style, ...props }: ViewProps & { tone?: Tone }): ReactElement {
  return <View {...props} style={[styles.card, useCardColors(tone), style]} />;
}

export function PressableCard({
  tone,
  style,
  ...props
}: TouchableProps & { tone?: Tone }): ReactElement {
  return <Touchable {...props} style={[styles.card, useCardColors(tone), style]} />;
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 8, borderRadius: RADIUS.card, borderWidth: StyleSheet.hairlineWidth },
});
