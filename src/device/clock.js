import { AppState } from "react-native";

export const clock = {
  getNow: () => new Date(),

  /** Calls `listener` when the time may have jumped: timers do not run in the background. */
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};
