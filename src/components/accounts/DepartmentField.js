import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSchoolClasses } from "../../hooks/onboarding/useSchools";
import { getFieldRules } from "../../services/fieldRules";
import { useCurrentUser } from "../../store/session.store";
import { ChipGroup } from "../Chip";
import { Column } from "../Layout";
import { FieldLabel, FieldMessage, TextField } from "../TextField";

/**
 * Edits the form field `department`: a choice where the timetable has several classes of the
 * form's grade and class name, nothing where it has one, and free text where it has none.
 */
export function DepartmentField({ control }) {
  const { t } = useTranslation("accounts");
  const classesQuery = useSchoolClasses(useCurrentUser()?.schoolId);
  const [grade, className] = useWatch({ control, name: ["grade", "className"] });
  const { field, fieldState } = useController({
    control,
    name: "department",
    rules: getFieldRules("StudentFields", "department"),
  });
  const error = fieldState.error?.message;
  const classes = (classesQuery.data?.items ?? []).filter(
    (item) => item.grade === Number(grade) && item.className === className.trim(),
  );
  const departments = classes.map((item) => item.department).filter(Boolean);

  if (departments.length > 0) {
    return (
      <Column gap="sm">
        <FieldLabel>{t("fields.department")}</FieldLabel>
        <ChipGroup
          tone="school"
          label={t("fields.department")}
          options={departments.map((name) => ({ value: name, label: name }))}
          value={field.value}
          onChange={field.onChange}
        />
        <FieldMessage error={error} />
      </Column>
    );
  }
  if (!error && (classes.length > 0 || !grade || !className)) return null;
  return (
    <TextField
      label={t("fields.optionalDepartment")}
      hint={t("fields.departmentHint")}
      value={field.value}
      error={error}
      onChangeText={field.onChange}
    />
  );
}
