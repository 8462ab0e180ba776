import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { layout } from "@/lib/theme/layout";
import { ProgressBar } from "./progress-bar";
import { AppText } from "./text";

export function StepProgress({
  step,
  stepCount,
}: {
  step: number;
  stepCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <ProgressBar label={t("common.progress")} value={step} max={stepCount} />
      </View>
      <AppText
        size="small"
        color="muted"
        maxFontSizeMultiplier={1.3}
      >{`${step} / ${stepCount}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
});
