import { observable, type Observable } from "@legendapp/state";
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from "expo-network";
import { AppState } from "react-native";
import { logError } from "@/lib/log";

/** Reports offline only when the system is certain that there is no network. */
export function observeOnlineState(): Observable<boolean> {
  const isOnline$ = observable(true);

  function applyState(state: NetworkState): void {
    isOnline$.set(state.type !== NetworkStateType.NONE);
  }

  function refreshState(): void {
    getNetworkStateAsync().then(applyState, (error: unknown) =>
      logError("Failed to read the network state", error),
    );
  }

  addNetworkStateListener(applyState);
  // Changes that occur while the app is suspended are not delivered.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") refreshState();
  });
  refreshState();
  return isOnline$;
}
