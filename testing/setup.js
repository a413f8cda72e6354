import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { expectAccessibleControls } from "./accessibility";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
// FlashList renders only what fits its measured size, and nothing is measured under Jest.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("react-native/Libraries/Modal/Modal", () => ({
  __esModule: true,
  default: require("./MockModal").MockModal,
}));

beforeEach(() => AsyncStorage.clear());
// Hooks run in the order of registration, so this precedes the testing library's unmount.
afterEach(expectAccessibleControls);
