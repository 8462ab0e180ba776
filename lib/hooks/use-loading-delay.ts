import { useEffect, useState } from "react";

/** Most loads end sooner, and a loading state would only flicker. */
const LOADING_DELAY_MS = 150;

/** Returns true once the component has been mounted long enough to show a loading state. */
export function useLoadingDelay(): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasElapsed;
}
