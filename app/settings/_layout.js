import { ThemedStack } from "../../src/components/ThemedStack";

export default function SettingsLayout() {
  return <ThemedStack />;
}
