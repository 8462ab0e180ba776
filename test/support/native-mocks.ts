import "react-native-gesture-handler/jestSetup";
import { randomUUID as mockRandomUuid } from "node:crypto";

// MMKV keeps its data in memory under Jest, but still imports the native bridge.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-worklets", () =>
  jest.requireActual<object>("react-native-worklets/src/mock"),
);
jest.mock("react-native-reanimated", () =>
  jest.requireActual<object>("react-native-reanimated/mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: () => mockRandomUuid() }));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual<object>("@gorhom/bottom-sheet/mock"),
}));
