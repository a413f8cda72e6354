import { Stack } from "expo-router";

import { ThemedStack } from "../../src/components/ThemedStack";
import { useSessionStore } from "../../src/store/session.store";

export default function AuthLayout() {
  const mustChangePassword = useSessionStore((state) => state.mustChangePassword);

  return (
    <ThemedStack>
      <Stack.Protected guard={!mustChangePassword}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="email" />
        <Stack.Screen name="code" />
        <Stack.Screen name="school" />
      </Stack.Protected>
      <Stack.Protected guard={mustChangePassword}>
        <Stack.Screen name="set-password" />
      </Stack.Protected>
    </ThemedStack>
  );
}
