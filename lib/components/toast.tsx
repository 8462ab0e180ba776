import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/lib/theme/layout";
import { Card, type Tone } from "./card";
import { Mascot, type MascotPose } from "./mascot";
import { AppText } from "./text";

type ToastOptions = { tone?: Tone; pose?: MascotPose };

const TOAST_DURATION_MS = 4000;

const toast$ = observable<(ToastOptions & { message: string }) | null>(null);
let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, options: ToastOptions = {}): void {
  toast$.set({ message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(() => toast$.set(null), TOAST_DURATION_MS);
}

export function ToastHost(): ReactElement | null {
  const toast = useValue(toast$);
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  const { message, tone = "accent", pose } = toast;
  return (
    <View style={[layout.column, styles.container, { top: insets.top }]}>
      <Card role="status" tone={tone} style={[layout.row, styles.toast]}>
        {pose && <Mascot pose={pose} size={48} />}
        <AppText font="bold" color={tone} style={layout.fill}>
          {message}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", padding: 8, pointerEvents: "none" },
  toast: { paddingVertical: 8 },
});
