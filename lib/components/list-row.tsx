import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { layout } from "@/lib/theme/layout";
import { Touchable, type TouchableProps } from "./touchable";

export function ListRow({ style, ...props }: TouchableProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      {...props}
      style={[
        layout.row,
        styles.row,
        { backgroundColor: palette.card, borderColor: palette.border },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
