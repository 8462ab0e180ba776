import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps, type ViewProps } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { MIN_TOUCH_SIZE, RADIUS } from "@/lib/theme/metrics";
import { FONT_FAMILIES, LINE_HEIGHT_RATIO } from "@/lib/theme/typography";
import { Card } from "./card";

type Props = TextInputProps & { label: string; ref?: Ref<TextInput> };

const FONT_SIZE = 18;

/** Keeps the keyboard from altering or suggesting what the learner types. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "off",
  spellCheck: false,
} as const;

export function TextField({ label, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, { color: palette.text }, style]}
    />
  );
}

/** The pill around a docked `TextField` and its buttons. */
export function FieldPill({ style, ...props }: ViewProps): ReactElement {
  return <Card {...props} style={[styles.pill, style]} />;
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 8,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZE,
  },
  // iOS misaligns a single-line input that has a line height.
  multiline: { lineHeight: FONT_SIZE * LINE_HEIGHT_RATIO, textAlignVertical: "top" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    padding: 2,
    paddingLeft: 16,
    borderRadius: RADIUS.pill,
  },
});
