import { useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns a function that runs an action unless it follows the previous one within a double tap,
 * so that the second tap does not activate the button that replaced the first.
 */
export function usePressGuard(): (action: () => void) => void {
  const lastPressTime = useRef(-Infinity);
  return (action) => {
    const now = performance.now();
    if (now - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTime.current = now;
    action();
  };
}
