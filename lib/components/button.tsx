import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { layout } from "@/lib/theme/layout";
import { MIN_TOUCH_SIZE, RADIUS } from "@/lib/theme/metrics";
import type { ColorName } from "@/lib/theme/palettes";
import { Icon, type IconName } from "./icon";
import { AppText } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export type ButtonVariant = "primary" | "secondary" | "tinted" | "danger" | "plain" | "neutral";

type BaseProps = Omit<TouchableProps, "children"> & { label: string; variant?: ButtonVariant };

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: "onAccent", fill: "accentFill" },
  secondary: { content: "accent", fill: "card", border: "border" },
  tinted: { content: "accent", fill: "accentTint" },
  danger: { content: "wrong", fill: "wrongTint" },
  plain: { content: "accent" },
  neutral: { content: "text" },
};

function useSurfaceStyle(variant: ButtonVariant, isDisabled?: boolean | null): ViewStyle {
  const palette = usePalette();
  const { fill, border } = VARIANT_COLORS[variant];
  return {
    backgroundColor: fill && palette[fill],
    borderColor: border && palette[border],
    borderWidth: border ? 1 : 0,
    opacity: isDisabled ? 0.4 : 1,
  };
}

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  lang,
  style,
  ...props
}: BaseProps & { icon?: IconName; isCompact?: boolean; lang?: string }): ReactElement {
  const color = VARIANT_COLORS[variant].content;
  const surfaceStyle = useSurfaceStyle(variant, props.disabled);
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, isCompact && styles.compact, surfaceStyle, style]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        lang={lang}
        font="bold"
        size={isCompact ? "small" : "body"}
        color={color}
        isCentered
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function RoundButton({
  label,
  icon,
  variant = "neutral",
  diameter = MIN_TOUCH_SIZE,
  style,
  ...props
}: BaseProps & { icon: IconName; diameter?: number }): ReactElement {
  const surfaceStyle = useSurfaceStyle(variant, props.disabled);
  const shapeStyle = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[layout.centered, shapeStyle, surfaceStyle, style]}
    >
      <Icon name={icon} size={diameter / 2} color={VARIANT_COLORS[variant].content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  compact: {
    minHeight: 44,
    paddingHorizontal: 12,
    paddingVertical: 4,
    gap: 4,
    borderRadius: RADIUS.pill,
  },
});
