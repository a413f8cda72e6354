import { AppListPicker } from "../../components/focus/AppListPicker";

// UsageEvents.Event.ACTIVITY_RESUMED exists from Android 10.
const MIN_API_LEVEL = 29;

/**
 * The focus lock over the local Expo module in modules/focus-lock.
 * @returns {import("./index").FocusLock}
 */
export function createAndroidFocusLock(nativeModule, apiLevel) {
  return {
    getPermissionStatus: async () =>
      apiLevel < MIN_API_LEVEL ? "unavailable" : nativeModule.getPermissionStatus(),
    requestPermission: () => nativeModule.openPermissionSettings(),
    openPermissionSettings: () => nativeModule.openPermissionSettings(),
    getSelectionCount: async () => (await nativeModule.getSelectedAppIds()).length,
    AppPicker: ({ onClose }) => <AppListPicker appCatalog={nativeModule} onClose={onClose} />,
    startShield: ({ endsAt, texts }) =>
      nativeModule.startShield(endsAt.getTime(), texts.title, texts.message, texts.buttonLabel),
    stopShield: () => nativeModule.stopShield(),
  };
}
