import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { layout } from "@/lib/theme/layout";
import { Card } from "./card";
import { Heading } from "./text";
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

/** A titled card of `ListRow`s. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={layout.stack}>
      {title !== undefined && <Heading>{title}</Heading>}
      <Card style={styles.group}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, borderBottomWidth: 0, overflow: "hidden" },
  row: {
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
