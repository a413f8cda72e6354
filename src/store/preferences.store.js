import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const TEXT_SCALES = [1, 1.15, 1.3, 1.5];

const DEFAULT_PREFERENCES = {
  language: "system",
  theme: "system",
  textScale: 1,
  reducedMotion: false,
  highContrast: false,
};

/** Appearance preferences of this phone. They apply before sign-in too. */
export const usePreferencesStore = create(
  persist(() => DEFAULT_PREFERENCES, {
    name: "bellnote.preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPreferences(changes) {
  usePreferencesStore.setState(changes);
}
