import { useValue } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { useServices } from "@/lib/contexts/services";
import { settings$ } from "@/lib/storage/learner-data";

/** Takes no space without a provider, after a failure, or while another screen covers it. */
export function AdBanner(): ReactElement | null {
  const { adSlot } = useServices();
  const isFocused = useIsFocused();
  const isPersonalized = useValue(settings$.adConsent);
  const [hasFailed, setHasFailed] = useState(false);
  if (!adSlot || hasFailed || !isFocused) return null;
  return <adSlot.Banner isPersonalized={isPersonalized} onFailure={() => setHasFailed(true)} />;
}
