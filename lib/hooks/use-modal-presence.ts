import { observable } from "@legendapp/state";
import { useEffect } from "react";
import { Keyboard } from "react-native";

/** While it is positive, the root layout hides the screens from screen readers. */
export const openModalCount$ = observable(0);

/** Registers a mounted dialog or sheet, and dismisses the keyboard that would cover it. */
export function useModalPresence(): void {
  useEffect(() => {
    Keyboard.dismiss();
    openModalCount$.set((count) => count + 1);
    return () => openModalCount$.set((count) => count - 1);
  }, []);
}
