import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import type { ColorName } from "@/lib/theme/palettes";
import {
  FONT_FAMILIES,
  FONT_SIZES,
  FRENCH_LINE_HEIGHT_RATIO,
  LINE_HEIGHT_RATIO,
} from "@/lib/theme/typography";

export type InlineTextProps = TextProps & { color?: ColorName; font?: keyof typeof FONT_FAMILIES };
export type AppTextProps = InlineTextProps & {
  size?: keyof typeof FONT_SIZES;
  isCentered?: boolean;
};

/** The largest rendered font size, so that titles still fit a small phone at 200% text size. */
const MAX_SCALED_FONT_SIZE = 40;

/** A span inside an `AppText`, which inherits every style that it does not set. */
export function InlineText({ color, font, style, ...props }: InlineTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      accessibilityLanguage={props.lang}
      {...props}
      style={[
        color && { color: palette[color] },
        font && { fontFamily: FONT_FAMILIES[font] },
        style,
      ]}
    />
  );
}

export function AppText({
  size = "body",
  color = "text",
  font = "regular",
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const fontSize = FONT_SIZES[size];
  const lineHeightRatio = props.lang === "fr" ? FRENCH_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO;
  return (
    <InlineText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / fontSize}
      {...props}
      color={color}
      font={font}
      style={[
        { fontSize, lineHeight: Math.ceil(fontSize * lineHeightRatio) },
        styles.text,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export function Heading(props: AppTextProps): ReactElement {
  return <AppText role="heading" font="bold" color="muted" {...props} />;
}

const styles = StyleSheet.create({
  text: { maxWidth: "100%" },
  centered: { textAlign: "center" },
});
