import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useJoinClass, useSchoolClasses } from "../../hooks/onboarding/useSchools";
import { useTimetablePlan } from "../../hooks/timetable/useTimetablePlan";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { showToast } from "../../store/overlay.store";
import { useCurrentUser } from "../../store/session.store";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { QueryState } from "../QueryState";
import { Screen } from "../Screen";
import { ClassFields } from "./ClassFields";
import { KeepElectivesOptions } from "./KeepElectivesOptions";
import { SchoolSearch } from "./SchoolSearch";

const BLANK_VALUES = { grade: null, className: "", department: null, keepElectives: true };

function SchoolClassForm({ school, control, onChangeSchool }) {
  const { t } = useTranslation("onboarding");
  const classesQuery = useSchoolClasses(school.id);
  const plan = useTimetablePlan().data;
  const keepField = useController({ control, name: "keepElectives" }).field;
  const hasOwnEntries = plan && plan.electives.length + plan.overrides.length > 0;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="school"
          tone="school"
          title={school.name}
          subtitle={school.address}
          trailing={
            <IconButton icon="search" label={t("school.change")} onPress={onChangeSchool} />
          }
        />
      </ListGroup>
      <QueryState query={classesQuery}>
        {(classList) => (
          <>
            <ClassFields control={control} classList={classList} />
            {classList.items.length === 0 && (
              <Banner tone="timetable" message={t("class.noTimetable")} />
            )}
            {hasOwnEntries && (
              <KeepElectivesOptions
                plan={plan}
                keepElectives={keepField.value}
                onChange={keepField.onChange}
              />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}

/**
 * Chooses a personal account's school and class, in onboarding, in Settings and at a new academic
 * year. `startsBlank` leaves last year's grade and class unselected. `children` follow the form.
 */
export function ClassScreen({
  screenProps,
  intro,
  submitLabel,
  searchFooter,
  startsBlank = false,
  onSaved,
  children,
}) {
  const { t } = useTranslation("onboarding");
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const joinClass = useJoinClass();
  const [school, setSchool] = useState(
    user.schoolId && { id: user.schoolId, name: user.schoolName },
  );
  const { grade, className, department } = user;
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues:
      user.schoolId && !startsBlank
        ? { ...BLANK_VALUES, grade, className, department }
        : BLANK_VALUES,
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  function selectSchool(selectedSchool) {
    reset(BLANK_VALUES);
    setSchool(selectedSchool);
  }

  function saveClass(values) {
    joinClass.mutate(
      { ...values, schoolId: school.id },
      {
        onSuccess: () => {
          reset(values);
          allowLeave();
          onSaved();
        },
        onError: (error) => showToast(getErrorMessage(error), "error"),
      },
    );
  }

  const submitButton = (
    <Button
      label={submitLabel}
      isLoading={joinClass.isPending}
      disabled={!isOnline}
      onPress={handleSubmit(saveClass)}
    />
  );

  return (
    <Screen {...screenProps} footer={school ? submitButton : searchFooter}>
      {intro}
      {!isOnline && <Banner icon="cloud-offline" tone="neutral" message={t("class.offline")} />}
      {school ? (
        <SchoolClassForm
          key={school.id}
          school={school}
          control={control}
          onChangeSchool={() => selectSchool(null)}
        />
      ) : (
        <SchoolSearch onSelect={selectSchool} />
      )}
      {school && children}
    </Screen>
  );
}
