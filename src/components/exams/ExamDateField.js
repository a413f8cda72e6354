import { parseISO } from "date-fns/parseISO";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { toDateKey } from "../../domain/schoolCalendar";
import { useToday } from "../../hooks/useToday";
import { DateTimeField } from "../DateTimeField";

/** Edits the "yyyy-MM-dd" form field `name`. A past date is accepted only if it is unchanged. */
export function ExamDateField({ control, name }) {
  const { t } = useTranslation("reviews");
  const today = useToday();
  const { field, fieldState, formState } = useController({
    control,
    name,
    rules: {
      validate: (date) =>
        date >= today || date === formState.defaultValues[name] || t("exam.pastDate"),
    },
  });

  return (
    <DateTimeField
      mode="date"
      label={t("exam.date")}
      value={parseISO(field.value)}
      error={fieldState.error?.message}
      onChange={(date) => field.onChange(toDateKey(date))}
    />
  );
}
