import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { hasDeadlinePassed, moveToEndOfMinute } from "../../domain/deadlines";
import { DateTimeField } from "../DateTimeField";

/** Edits the Date in the form field `name`. An existing record may be closed with a past one. */
export function DeadlineField({ control, name, isPastAllowed }) {
  const { t } = useTranslation("assessments");
  const { clock } = useAdapters();
  const validate = (deadline) =>
    isPastAllowed || !hasDeadlinePassed(deadline, clock.getNow()) || t("deadline.mustBeFuture");
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { value, onChange } = field;
  const changeDeadline = (date) => onChange(moveToEndOfMinute(date));

  return (
    <>
      <DateTimeField
        mode="date"
        label={t("deadline.date")}
        value={value}
        error={fieldState.error?.message}
        onChange={changeDeadline}
      />
      <DateTimeField
        mode="time"
        label={t("deadline.time")}
        value={value}
        onChange={changeDeadline}
      />
    </>
  );
}
