import { observable, type Observable } from "@legendapp/state";
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from "expo-network";
import { AppState, Platform } from "react-native";
import { logError } from "@/lib/log";

const ANDROID_10_API_LEVEL = 29;

/** Before Android 10, expo-network reports the absence of a network as UNKNOWN. */
function isDisconnected({ type, isInternetReachable }: NetworkState): boolean {
  const isLegacyAndroid = Platform.OS === "android" && Platform.Version < ANDROID_10_API_LEVEL;
  return (
    type === NetworkStateType.NONE ||
    (isLegacyAndroid && type === NetworkStateType.UNKNOWN && !isInternetReachable)
  );
}

/** Reports offline only when the system is certain that there is no network. */
export function observeOnlineState(): Observable<boolean> {
  const isOnline$ = observable(true);

  function applyState(state: NetworkState): void {
    isOnline$.set(!isDisconnected(state));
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
