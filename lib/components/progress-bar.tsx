import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/contexts/palette";

type Props = { label: string; value: number; max: number };

export function ProgressBar({ label, value, max }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: palette.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${(100 * value) / max}%`, backgroundColor: palette.accentFill },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
