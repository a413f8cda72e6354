import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTimetablePlan } from "../../hooks/timetable/useTimetablePlan";
import { reviewElectives } from "../../services/timetable.service";
import { useCurrentUser } from "../../store/session.store";
import { Button } from "../Button";
import { QueryState } from "../QueryState";
import { Screen } from "../Screen";
import { formatSchoolAndClass } from "./classText";
import { KeepElectivesOptions } from "./KeepElectivesOptions";
import { StepIntro } from "./StepIntro";

/** Asks only about the electives: the school changed the class, or the student has no school. */
export function ElectiveReviewScreen({ screenProps, onSaved }) {
  const { t } = useTranslation("onboarding");
  const planQuery = useTimetablePlan();
  const schoolAndClass = formatSchoolAndClass(useCurrentUser());
  const [keepElectives, setKeepElectives] = useState(true);

  async function saveAnswer() {
    await reviewElectives(keepElectives);
    onSaved();
  }

  return (
    <Screen {...screenProps} footer={<Button label={t("common:done")} onPress={saveAnswer} />}>
      <StepIntro
        title={t("newYear.reviewTitle")}
        message={
          schoolAndClass
            ? t("newYear.currentClass", { schoolAndClass })
            : t("newYear.reviewMessage")
        }
      />
      <QueryState query={planQuery}>
        {(plan) => (
          <KeepElectivesOptions
            plan={plan}
            keepElectives={keepElectives}
            onChange={setKeepElectives}
          />
        )}
      </QueryState>
    </Screen>
  );
}
