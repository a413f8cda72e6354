import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { useMemo } from "react";

import { useTheme } from "../theme";

/** The stack navigator of every layout: no native header, and no motion under reduced motion. */
export function ThemedStack({ children }) {
  const { colors, isMotionReduced } = useTheme();
  const screenOptions = { headerShown: false, animation: isMotionReduced ? "none" : "default" };
  // The navigators paint `background` behind screens and tabs, where a transition exposes it.
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors.page],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={screenOptions}>{children}</Stack>
    </ThemeProvider>
  );
}
