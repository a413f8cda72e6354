import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../src/components/Button";
import { ClassScreen } from "../../src/components/onboarding/ClassScreen";
import { ElectiveReviewScreen } from "../../src/components/onboarding/ElectiveReviewScreen";
import { LeaveSchoolButton } from "../../src/components/onboarding/LeaveSchoolButton";
import { StepIntro } from "../../src/components/onboarding/StepIntro";
import { needsClassSelection } from "../../src/domain/schoolCalendar";
import { dismissNewYearQuestion } from "../../src/hooks/onboarding/useDueSetupRoute";
import { useTimetablePlan } from "../../src/hooks/timetable/useTimetablePlan";
import { useToday } from "../../src/hooks/useToday";
import { useCurrentUser } from "../../src/store/session.store";

export default function NewYearScreen() {
  const { t } = useTranslation("onboarding");
  const user = useCurrentUser();
  const plan = useTimetablePlan().data;
  const today = useToday();
  // Saving the class changes the answer, which must not swap the screen before it closes.
  const [asksForClass] = useState(() => needsClassSelection(user, plan, today));

  async function openHome() {
    await dismissNewYearQuestion(today);
    router.replace("/student/home");
  }

  const screenProps = {
    title: t("newYear.header"),
    icon: "sparkles",
    actions: (
      <Button
        isCompact
        variant="plain"
        tone="neutral"
        label={t("newYear.later")}
        onPress={openHome}
      />
    ),
  };

  if (!asksForClass) {
    return <ElectiveReviewScreen screenProps={screenProps} onSaved={openHome} />;
  }
  return (
    <ClassScreen
      startsBlank
      screenProps={screenProps}
      intro={<StepIntro title={t("newYear.classTitle")} message={t("newYear.classMessage")} />}
      submitLabel={t("common:done")}
      onSaved={openHome}
    >
      <LeaveSchoolButton onLeft={openHome} />
    </ClassScreen>
  );
}
