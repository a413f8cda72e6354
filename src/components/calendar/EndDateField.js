import { parseISO } from "date-fns/parseISO";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { shiftDate, toDateKey } from "../../domain/schoolCalendar";
import { DateTimeField } from "../DateTimeField";

const MAX_RANGE_DAYS = 365;

/** Edits the form field `to`: the last date of a range that starts on `firstDate`. */
export function EndDateField({ control, firstDate }) {
  const { t } = useTranslation("calendar");
  const maximumDate = shiftDate(firstDate, MAX_RANGE_DAYS);
  const { field, fieldState } = useController({
    control,
    name: "to",
    rules: {
      validate: (to) => (to >= firstDate && to <= maximumDate) || t("errors.invalid_date_range"),
    },
  });

  return (
    <DateTimeField
      mode="date"
      label={t("lastDate")}
      value={parseISO(field.value)}
      minimumDate={parseISO(firstDate)}
      maximumDate={parseISO(maximumDate)}
      error={fieldState.error?.message}
      onChange={(date) => field.onChange(toDateKey(date))}
    />
  );
}
