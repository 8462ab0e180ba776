import { useSyncExternalStore } from "react";
import { toLocalDate } from "@/lib/dates";
import { subscribeToAppState } from "./use-is-foreground";

// Polling also detects changes of the clock and the time zone, which a midnight timer would miss.
const POLL_INTERVAL_MS = 5000;

function subscribeToDate(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToAppState(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Returns the local date as `YYYY-MM-DD`, and re-renders when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, () => toLocalDate(Date.now()));
}
