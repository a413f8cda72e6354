import { ThemedStack } from "../../src/components/ThemedStack";

export default function OnboardingLayout() {
  return <ThemedStack />;
}
