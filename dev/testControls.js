import { router } from "expo-router";

import { useDevSettingsStore } from "./devSettings.store";

/** Lets browser tests drive the router and the fake adapters through `page.evaluate`. */
export function exposeTestControls(adapters) {
  globalThis.bellnoteDev = { adapters, router, setDevSettings: useDevSettingsStore.setState };
}
