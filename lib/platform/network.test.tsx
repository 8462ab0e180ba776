import { addNetworkStateListener, NetworkStateType } from "expo-network";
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
