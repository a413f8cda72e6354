import { subscribeToDevSetting, useDevSettingsStore } from "../devSettings.store";

/** A running clock, shifted by the offset that the dev panel or a test sets. */
export const fakeClock = {
  getNow: () => new Date(Date.now() + useDevSettingsStore.getState().clockOffsetMs),
  subscribe: (listener) => subscribeToDevSetting("clockOffsetMs", listener),
};
