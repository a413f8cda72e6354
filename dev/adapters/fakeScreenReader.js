import { subscribeToDevSetting, useDevSettingsStore } from "../devSettings.store";

export const fakeScreenReader = {
  subscribe(listener) {
    listener(useDevSettingsStore.getState().isScreenReaderEnabled);
    return subscribeToDevSetting("isScreenReaderEnabled", listener);
  },
};
