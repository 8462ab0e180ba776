import { addNetworkStateListener, NetworkStateType } from "expo-network";
import { Platform } from "react-native";
import { observeOnlineState } from "./network";

jest.mock("expo-network", () => ({
  ...jest.requireActual<object>("expo-network"),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () => new Promise(() => undefined),
}));

test.each([
  [NetworkStateType.NONE, false],
  [NetworkStateType.UNKNOWN, true],
  [NetworkStateType.CELLULAR, true],
])("network type %s gives online %s", (type, expected) => {
  const isOnline$ = observeOnlineState();
  jest.mocked(addNetworkStateListener).mock.lastCall![0]({ type });
  expect(isOnline$.peek()).toBe(expected);
});

test("an unknown, unreachable network is offline only before Android 10", () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(28);
  const isOnline$ = observeOnlineState();
  jest
    .mocked(addNetworkStateListener)
    .mock.lastCall![0]({ type: NetworkStateType.UNKNOWN, isInternetReachable: false });
  expect(isOnline$.peek()).toBe(Platform.OS === "ios");
});
