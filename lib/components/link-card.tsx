import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { layout } from "@/lib/theme/layout";
import { RADIUS } from "@/lib/theme/metrics";
import { PressableCard } from "./card";
import { Icon, type IconName } from "./icon";
import { AppText } from "./text";

type Props = { icon: IconName; title: string; description: string; onPress: () => void };

export function LinkCard({ icon, title, description, onPress }: Props): ReactElement {
  const palette = usePalette();
  return (
    <PressableCard onPress={onPress} style={[layout.row, styles.card]}>
      <View style={[layout.centered, styles.iconBox, { backgroundColor: palette.accentTint }]}>
        <Icon name={icon} size={28} color="accent" />
      </View>
      <View style={layout.fill}>
        <AppText font="bold">{title}</AppText>
        <AppText size="small" color="muted">
          {description}
        </AppText>
      </View>
      <Icon name="forward" color="muted" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingRight: 8, gap: 12 },
  iconBox: { width: 48, height: 48, borderRadius: RADIUS.card },
});
