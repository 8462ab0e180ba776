import { useEffect, useRef } from "react";
import { useServices } from "@/lib/contexts/services";
import { logError } from "@/lib/log";
import type { InterstitialAd } from "@/lib/platform/types";
import { settings$ } from "@/lib/storage/learner-data";

const MIN_INTERVAL_MS = 10 * 60_000;

function hasIntervalElapsed(now: number): boolean {
  const lastShownAt = settings$.lastInterstitialAt.peek();
  // The absolute value keeps a clock that was set back from disabling ads indefinitely.
  return lastShownAt === null || Math.abs(now - lastShownAt) >= MIN_INTERVAL_MS;
}

/**
 * Preloads an ad during a lesson, and returns the function that shows it when the lesson ends.
 * An ad that has not loaded by then is dropped, so it can never appear over a later screen.
 */
export function useInterstitial(): () => void {
  const { adSlot, player } = useServices();
  const loadedAd = useRef<InterstitialAd>(null);

  useEffect(() => {
    adSlot?.loadInterstitial({ isPersonalized: settings$.adConsent.peek() }).then(
      (ad) => (loadedAd.current = ad),
      (error: unknown) => logError("Failed to load an interstitial", error),
    );
  }, [adSlot]);

  return () => {
    const ad = loadedAd.current;
    if (!ad || !hasIntervalElapsed(Date.now()) || player.state$.activeId.peek() !== null) return;
    loadedAd.current = null;
    ad.showAd().then(
      () => settings$.lastInterstitialAt.set(Date.now()),
      (error: unknown) => logError("Failed to show an interstitial", error),
    );
  };
}
