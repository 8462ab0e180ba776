import type { ReactElement, ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { MIN_TOUCH_SIZE } from "@/lib/theme/metrics";

export type TouchableProps = Omit<PressableProps, "style" | "children"> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a role, a minimum target size and press feedback. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: palette.ripple, foreground: true }}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && Platform.OS !== "android" && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, overflow: "hidden" },
  pressed: { opacity: 0.6 },
});
