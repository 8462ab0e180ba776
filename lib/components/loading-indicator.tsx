import { type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { layout } from "@/lib/theme/layout";
import { AppText } from "./text";

/** Most loads end sooner, and a spinner would only flicker. */
const APPEARANCE_DELAY_MS = 150;

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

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
