import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { logError } from "@/lib/log";

export function playHaptic(kind: "success" | "error"): void {
  const type =
    kind === "success" ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  notificationAsync(type).catch((error: unknown) => logError("Haptic feedback failed", error));
}
