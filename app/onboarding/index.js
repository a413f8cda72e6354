import { Redirect } from "expo-router";

import { listOnboardingSteps } from "../../src/components/onboarding/useOnboardingStep";
import { useCurrentUser } from "../../src/store/session.store";

export default function OnboardingStart() {
  const [firstStep] = listOnboardingSteps(useCurrentUser());
  return <Redirect href={`/onboarding/${firstStep}`} />;
}
