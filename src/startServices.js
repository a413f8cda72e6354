import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { setAdapters } from "./device/adapterRegistry";

/** Connects the code outside React (stores, queues, query cache) to the device. */
export function startServices(adapters) {
  setAdapters(adapters);
  onlineManager.setEventListener((setOnline) => adapters.network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
}
