import { useState } from "react";
import { useTranslation } from "react-i18next";

import { areBellSchedulesEqual } from "../../domain/bellSchedule";
import { getRegularBells } from "../../domain/timetablePlan";
import { useTimetablePlan } from "../../hooks/timetable/useTimetablePlan";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { deleteBellSchedule, saveBellSchedule } from "../../services/timetable.service";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { QueryState } from "../QueryState";
import { Screen } from "../Screen";
import { BellScheduleEditor } from "./BellScheduleEditor";
import { checkBellSchedule } from "./checkBellSchedule";

function BellSourceBanner({ plan, onConfirmEstimate, onUseSchoolBells }) {
  const { t } = useTranslation("timetable");
  const { source } = getRegularBells(plan);

  if (source === "estimate") {
    return (
      <Banner
        icon="time"
        tone="exam"
        title={t("bells.estimate")}
        message={t("bells.estimateMessage")}
      >
        <Button
          isCompact
          variant="tinted"
          tone="exam"
          label={t("bells.confirmEstimate")}
          onPress={onConfirmEstimate}
        />
      </Banner>
    );
  }
  if (source === "staff") {
    return <Banner icon="checkmark-circle" tone="timetable" message={t("bells.staffMessage")} />;
  }
  if (plan.schoolBellSchedule.source === "staff") {
    return (
      <Banner icon="school" tone="timetable" message={t("bells.ownMessage")}>
        <Button
          isCompact
          variant="tinted"
          tone="timetable"
          label={t("bells.useSchoolBells")}
          onPress={onUseSchoolBells}
        />
      </Banner>
    );
  }
  return null;
}

/** Edits the student's own bell times, in Settings and in onboarding. */
export function BellTimesScreen({ screenProps, intro, submitLabel, onSaved }) {
  const planQuery = useTimetablePlan();
  const [draftPeriods, setDraftPeriods] = useState(null);
  const savedBells = planQuery.data && getRegularBells(planQuery.data);
  const periods = draftPeriods ?? savedBells?.periods;
  const isDirty = draftPeriods !== null && !areBellSchedulesEqual(draftPeriods, savedBells.periods);
  const allowLeave = useDiscardGuard(isDirty);

  function finishEditing() {
    allowLeave();
    onSaved();
  }

  async function savePeriods() {
    if (checkBellSchedule(periods)) {
      await saveBellSchedule(periods);
      finishEditing();
    }
  }

  async function restoreSchoolBells() {
    await deleteBellSchedule();
    finishEditing();
  }

  // An unchanged estimate is not saved as the student's own, so that staff times still replace it.
  const submitForm = isDirty ? savePeriods : finishEditing;

  return (
    <Screen
      {...screenProps}
      footer={periods && <Button label={submitLabel} onPress={submitForm} />}
    >
      {intro}
      <QueryState query={planQuery}>
        {(plan) => (
          <>
            <BellSourceBanner
              plan={plan}
              onConfirmEstimate={savePeriods}
              onUseSchoolBells={restoreSchoolBells}
            />
            <BellScheduleEditor periods={periods} onChange={setDraftPeriods} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
