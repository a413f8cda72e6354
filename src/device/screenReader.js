import { AccessibilityInfo } from "react-native";

export const screenReader = {
  /** Calls `listener(isEnabled)` with the current state and on every change. */
  subscribe(listener) {
    AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", listener);
    return () => subscription.remove();
  },
};
