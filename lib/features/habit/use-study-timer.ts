import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { showToast } from "@/lib/components/toast";
import { useIsForeground } from "@/lib/hooks/use-is-foreground";
import { i18n } from "@/lib/i18n";
import { playHaptic } from "@/lib/platform/haptics";
import { recordStudyTime } from "./study-days";

const MAX_ITEM_MS = 60_000;
const SAVE_INTERVAL_MS = 4000;

/** Records study time while the screen is in the foreground, up to a minute per card or question. */
export function useStudyTimer(itemIndex: number | null): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [recordedMsByItem] = useState(() => new Map<number, number>());

  useEffect(() => {
    if (itemIndex === null || !isFocused || !isForeground) return undefined;
    // The monotonic clock is unaffected by changes to the device's time.
    let periodStart = performance.now();

    const savePeriod = (): void => {
      const now = performance.now();
      const recordedMs = recordedMsByItem.get(itemIndex) ?? 0;
      const durationMs = Math.min(Math.round(now - periodStart), MAX_ITEM_MS - recordedMs);
      periodStart = now;
      recordedMsByItem.set(itemIndex, recordedMs + durationMs);
      if (recordStudyTime(Date.now(), durationMs)) {
        showToast(i18n.t("home.goalMet"), { tone: "hint", pose: "happy" });
        playHaptic("success");
      }
    };

    const timer = setInterval(savePeriod, SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      savePeriod();
    };
  }, [itemIndex, isFocused, isForeground, recordedMsByItem]);
}
