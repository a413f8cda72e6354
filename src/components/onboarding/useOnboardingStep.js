import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { completeOnboarding } from "../../services/onboarding.service";
import { useCurrentUser } from "../../store/session.store";
import { Button } from "../Button";

const STEPS = ["class", "bell-times", "electives", "allergies"];

/** The school has already chosen the class of a school account. */
export function listOnboardingSteps(user) {
  return user?.accountType === "school" ? STEPS.slice(1) : STEPS;
}

async function finishOnboarding() {
  await completeOnboarding();
  router.dismissTo("/student/home");
}

/** Returns the header of the onboarding step `step`, its submit label and the move to the next. */
export function useOnboardingStep(step) {
  const { t } = useTranslation("onboarding");
  const steps = listOnboardingSteps(useCurrentUser());
  const stepNumber = steps.indexOf(step) + 1;
  const nextStep = steps[stepNumber];
  const goToNextStep = () =>
    nextStep ? router.push(`/onboarding/${nextStep}`) : finishOnboarding();

  return {
    goToNextStep,
    submitLabel: t(nextStep ? "common:next" : "finish"),
    screenProps: {
      title: t(`steps.${step}`),
      subtitle: t("stepCount", { stepNumber, stepCount: steps.length }),
      progress: stepNumber / steps.length,
      backKind: stepNumber === 1 ? "none" : "back",
      actions: (
        <Button
          isCompact
          variant="plain"
          tone="neutral"
          label={t("common:skip")}
          onPress={goToNextStep}
        />
      ),
    },
  };
}
