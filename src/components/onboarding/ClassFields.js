import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getFieldRules } from "../../services/fieldRules";
import { ChipGroup } from "../Chip";
import { Column } from "../Layout";
import { FieldLabel, FieldMessage, TextField } from "../TextField";

const OTHER_CLASS = Symbol("otherClass");

function ChipField({ label, error, ...props }) {
  return (
    <Column gap="sm">
      <FieldLabel>{label}</FieldLabel>
      <ChipGroup label={label} {...props} />
      <FieldMessage error={error?.message} />
    </Column>
  );
}

function listDistinct(values) {
  return [...new Set(values)].filter((value) => value !== null);
}

/** Grade, class and, where it separates classes, department. A class can be typed if not listed. */
export function ClassFields({ control, classList }) {
  const { t } = useTranslation("onboarding");
  const [isTypingClass, setIsTypingClass] = useState(false);
  const grade = useController({
    control,
    name: "grade",
    rules: { required: t("class.gradeRequired") },
  });
  const className = useController({
    control,
    name: "className",
    rules: getFieldRules("ClassSelection", "className", { required: t("class.classRequired") }),
  });
  const gradeClasses = classList.items.filter((item) => item.grade === grade.field.value);
  const classNames = listDistinct(gradeClasses.map((item) => item.className));
  const departments = listDistinct(
    gradeClasses
      .filter((item) => item.className === className.field.value)
      .map((item) => item.department),
  );
  const department = useController({
    control,
    name: "department",
    rules: {
      validate: (value) =>
        departments.length === 0 || departments.includes(value) || t("class.departmentRequired"),
    },
  });
  const gradeOptions = Array.from({ length: classList.gradeCount }, (_, index) => ({
    value: index + 1,
    label: t("class.grade", { grade: index + 1 }),
  }));
  const classOptions = [
    ...classNames.map((name) => ({ value: name, label: t("class.name", { className: name }) })),
    { value: OTHER_CLASS, label: t("class.other") },
  ];
  const isUnlistedClass =
    className.field.value !== "" && !classNames.includes(className.field.value);
  const showsTextField = isTypingClass || isUnlistedClass || classNames.length === 0;

  function changeClassName(value) {
    className.field.onChange(value);
    department.field.onChange(null);
  }

  function selectClass(value) {
    setIsTypingClass(value === OTHER_CLASS);
    changeClassName(value === OTHER_CLASS ? "" : value);
  }

  function selectGrade(value) {
    grade.field.onChange(value);
    selectClass("");
  }

  return (
    <Column gap="lg">
      <ChipField
        label={t("class.gradeLabel")}
        options={gradeOptions}
        value={grade.field.value}
        error={grade.fieldState.error}
        onChange={selectGrade}
      />
      {classNames.length > 0 && (
        <ChipField
          label={t("class.classLabel")}
          options={classOptions}
          value={showsTextField ? OTHER_CLASS : className.field.value}
          error={showsTextField ? undefined : className.fieldState.error}
          onChange={selectClass}
        />
      )}
      {grade.field.value !== null && showsTextField && (
        <TextField
          label={t("class.classNameLabel")}
          placeholder={t("class.classNamePlaceholder")}
          value={className.field.value}
          error={className.fieldState.error?.message}
          onChangeText={changeClassName}
        />
      )}
      {departments.length > 0 && (
        <ChipField
          label={t("class.departmentLabel")}
          options={departments.map((name) => ({ value: name, label: name }))}
          value={department.field.value}
          error={department.fieldState.error}
          onChange={department.field.onChange}
        />
      )}
    </Column>
  );
}
