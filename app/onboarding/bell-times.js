import { useTranslation } from "react-i18next";

import { StepIntro } from "../../src/components/onboarding/StepIntro";
import { useOnboardingStep } from "../../src/components/onboarding/useOnboardingStep";
import { BellTimesScreen } from "../../src/components/timetable/BellTimesScreen";

export default function BellTimesStep() {
  const { t } = useTranslation("onboarding");
  const { screenProps, submitLabel, goToNextStep } = useOnboardingStep("bell-times");

  return (
    <BellTimesScreen
      screenProps={screenProps}
      intro={<StepIntro title={t("bells.title")} message={t("bells.message")} />}
      submitLabel={submitLabel}
      onSaved={goToNextStep}
    />
  );
}
