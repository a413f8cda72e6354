import { create } from "zustand";
import { persist } from "zustand/middleware";

/** The state of the fake adapters. It is kept in localStorage, so it survives a reload. */
export const useDevSettingsStore = create(
  persist(
    () => ({
      clockOffsetMs: 0,
      isOffline: false,
      isScreenReaderEnabled: false,
      isCameraDenied: false,
      isPanelHidden: false,
    }),
    { name: "bellnote.dev" },
  ),
);

/** Calls `listener` with the value of the setting `name` whenever it changes. */
export function subscribeToDevSetting(name, listener) {
  return useDevSettingsStore.subscribe((settings, previousSettings) => {
    if (settings[name] !== previousSettings[name]) listener(settings[name]);
  });
}
