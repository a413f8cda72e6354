import { Redirect, useLocalSearchParams } from "expo-router";

import { CodeScreen } from "../../src/components/auth/CodeScreen";

export default function CodeRoute() {
  const { email } = useLocalSearchParams();
  return email ? <CodeScreen email={email} /> : <Redirect href="/auth/email" />;
}
