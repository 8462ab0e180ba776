import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { useLoadingDelay } from "@/lib/hooks/use-loading-delay";
import { layout } from "@/lib/theme/layout";
import { AppText } from "./text";

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  const isVisible = useLoadingDelay();

  return (
    <View style={[layout.row, layout.centered, styles.container, !isVisible && styles.hidden]}>
      <ActivityIndicator aria-label={label} color={palette.accent} />
      <AppText color="muted" style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: 8 },
  hidden: { opacity: 0 },
});
