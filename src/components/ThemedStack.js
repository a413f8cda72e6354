import { Stack } from "expo-router";

import { useTheme } from "../theme";

/** The stack navigator of every layout: no native header, and no motion under reduced motion. */
export function ThemedStack({ children }) {
  const { colors, isMotionReduced } = useTheme();
  const screenOptions = {
    headerShown: false,
    animation: isMotionReduced ? "none" : "default",
    contentStyle: { backgroundColor: colors.page },
  };

  return <Stack screenOptions={screenOptions}>{children}</Stack>;
}
