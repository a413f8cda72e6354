import { useTranslation } from "react-i18next";

import { Button } from "../../src/components/Button";
import { ClassScreen } from "../../src/components/onboarding/ClassScreen";
import { StepIntro } from "../../src/components/onboarding/StepIntro";
import { useOnboardingStep } from "../../src/components/onboarding/useOnboardingStep";

export default function ClassStep() {
  const { t } = useTranslation("onboarding");
  const { screenProps, submitLabel, goToNextStep } = useOnboardingStep("class");

  return (
    <ClassScreen
      screenProps={screenProps}
      intro={<StepIntro title={t("class.title")} message={t("class.message")} />}
      searchFooter={
        <Button variant="tinted" icon="create" label={t("class.manual")} onPress={goToNextStep} />
      }
      submitLabel={submitLabel}
      onSaved={goToNextStep}
    />
  );
}
