import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { useIsLargeText } from "@/lib/hooks/use-is-large-text";
import { layout } from "@/lib/theme/layout";
import { PressableCard } from "./card";
import { Icon, type IconName } from "./icon";
import { AppText } from "./text";

type TileProps = {
  title: string;
  illustration: ReactNode;
  onPress: () => void;
  children?: ReactNode;
};

/** Two columns, or one when large text would not fit in half the width. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const width = useIsLargeText() ? "100%" : "50%";
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

export function Tile({ title, illustration, onPress, children }: TileProps): ReactElement {
  return (
    <PressableCard onPress={onPress} style={styles.tile}>
      {illustration}
      <View style={styles.caption}>
        <AppText font="bold">{title}</AppText>
        {children}
      </View>
    </PressableCard>
  );
}

export function IconIllustration({ icon }: { icon: IconName }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[layout.centered, styles.illustration, { backgroundColor: palette.accentTint }]}>
      <View style={[styles.disc, { backgroundColor: palette.hintFill }]} />
      <Icon name={icon} size={52} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  cell: { padding: 4 },
  tile: { flexGrow: 1, padding: 0, gap: 0 },
  caption: { flexGrow: 1, justifyContent: "space-between", gap: 4, padding: 12, paddingTop: 8 },
  illustration: { height: 88 },
  disc: {
    position: "absolute",
    width: 30,
    height: 30,
    borderRadius: 15,
    opacity: 0.85,
    transform: [{ translateX: 24 }, { translateY: -16 }],
  },
});
