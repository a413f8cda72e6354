import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { AppearanceProvider } from "../src/components/AppearanceProvider";
import { ThemedStack } from "../src/components/ThemedStack";
import { useUserRefresh } from "../src/hooks/auth/useUserRefresh";
import { queryClient } from "../src/services/queryClient";
import { restoreSession } from "../src/services/session";
import { selectCanUseApp, useCurrentUser, useSessionStore } from "../src/store/session.store";

export { ErrorScreen as ErrorBoundary } from "../src/components/ErrorScreen";

function RootNavigator() {
  const canUseApp = useSessionStore(selectCanUseApp);
  const role = useCurrentUser()?.role;
  useUserRefresh();
  useEffect(() => SplashScreen.hide(), []);

  // When a guard closes, the stack falls back to the first screen, which redirects by role.
  return (
    <ThemedStack>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!canUseApp}>
        <Stack.Screen name="auth" />
      </Stack.Protected>
      <Stack.Protected guard={canUseApp}>
        <Stack.Screen name="settings" />
        <Stack.Screen name="unsent-changes" />
      </Stack.Protected>
      <Stack.Protected guard={canUseApp && role === "student"}>
        <Stack.Screen name="student" />
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={canUseApp && role === "staff"}>
        <Stack.Screen name="staff" />
      </Stack.Protected>
    </ThemedStack>
  );
}

export default function RootLayout() {
  const isRestoring = useSessionStore((state) => state.status === "restoring");

  useEffect(() => {
    if (isRestoring) restoreSession();
  }, [isRestoring]);

  return (
    <QueryClientProvider client={queryClient}>
      <AppearanceProvider>{!isRestoring && <RootNavigator />}</AppearanceProvider>
    </QueryClientProvider>
  );
}
