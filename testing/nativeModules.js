import { NativeModulesProxy } from "expo-modules-core";
import { NativeModules } from "react-native";

// Completes jest-expo's mocks of native modules. Import this file before any library.

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });

Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

// The app runs as its own build, where this module is absent.
delete NativeModulesProxy.ExpoGo;

const keychain = new Map();

Object.assign(globalThis.expo.modules, {
  ExponentConstants: { executionEnvironment: "bare", manifest: { scheme: "bellnote" } },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: "undetermined", granted: false }),
  },
  ExpoNotificationsEmitter: {
    removeListeners() {},
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse() {},
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  },
  FocusLock: { getPermissionStatus: async () => "undetermined" },
});

beforeEach(() => keychain.clear());
