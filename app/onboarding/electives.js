import { useTranslation } from "react-i18next";

import { Button } from "../../src/components/Button";
import { useOnboardingStep } from "../../src/components/onboarding/useOnboardingStep";
import { QueryState } from "../../src/components/QueryState";
import { Screen } from "../../src/components/Screen";
import { ElectiveEditor } from "../../src/components/timetable/ElectiveEditor";
import { WeekGridSkeleton } from "../../src/components/timetable/WeekGridSkeleton";
import { useUpcomingSchoolDays } from "../../src/hooks/timetable/useSchoolDays";

export default function ElectivesStep() {
  const { t } = useTranslation("timetable");
  const { screenProps, submitLabel, goToNextStep } = useOnboardingStep("electives");
  const daysQuery = useUpcomingSchoolDays();
  const plan = daysQuery.data?.plan;
  const title = plan?.hasClassTimetable === false ? t("manual.title") : screenProps.title;
  const variant = plan?.electives.length > 0 ? "solid" : "tinted";

  return (
    <Screen
      {...screenProps}
      title={title}
      footer={<Button variant={variant} label={submitLabel} onPress={goToNextStep} />}
    >
      <QueryState query={daysQuery} skeleton={<WeekGridSkeleton />}>
        {({ days }) => <ElectiveEditor plan={plan} days={days} />}
      </QueryState>
    </Screen>
  );
}
