import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { type Direction, getSourceLanguage, getTargetLanguage } from "@/lib/backend/protocol";
import { PressableCard } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { AppText } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { RADIUS } from "@/lib/theme/metrics";

export function DirectionToggle({
  direction,
  onSwap,
}: {
  direction: Direction;
  onSwap: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const source = t(`translate.languages.${getSourceLanguage(direction)}`);
  const target = t(`translate.languages.${getTargetLanguage(direction)}`);
  return (
    <PressableCard
      testID="direction-toggle"
      aria-label={t("translate.swap", { source, target })}
      onPress={onSwap}
      style={[layout.row, styles.toggle]}
    >
      <AppText font="bold" isCentered style={layout.fill}>
        {source}
      </AppText>
      <Icon name="swap" size={28} color="accent" />
      <AppText font="bold" isCentered style={layout.fill}>
        {target}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  toggle: { padding: 8, borderRadius: RADIUS.pill },
});
