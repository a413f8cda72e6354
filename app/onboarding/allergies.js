import { useTranslation } from "react-i18next";

import { AllergiesScreen } from "../../src/components/meals/AllergiesScreen";
import { StepIntro } from "../../src/components/onboarding/StepIntro";
import { useOnboardingStep } from "../../src/components/onboarding/useOnboardingStep";

export default function AllergiesStep() {
  const { t } = useTranslation("onboarding");
  const { screenProps, submitLabel, goToNextStep } = useOnboardingStep("allergies");

  return (
    <AllergiesScreen
      screenProps={screenProps}
      intro={<StepIntro title={t("allergies.title")} message={t("allergies.message")} />}
      submitLabel={submitLabel}
      onSaved={goToNextStep}
    />
  );
}
