import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While the screen is focused and `onBack` is given, Android's back button calls it instead. */
export function useAndroidBack(onBack) {
  const isActive = useIsFocused() && onBack !== undefined && Platform.OS === "android";
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  // The newest listener runs first, so resubscribing on a render would preempt an open dialog.
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
