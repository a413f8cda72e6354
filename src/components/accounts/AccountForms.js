import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAccountMutation } from "../../hooks/accounts/useAccounts";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { createStaffAccount } from "../../services/accounts.service";
import { getFieldRules } from "../../services/fieldRules";
import { useTheme } from "../../theme";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { Column, Row } from "../Layout";
import { ConnectionBanner } from "../school/StaffParts";
import { Sheet } from "../Sheet";
import { DepartmentField } from "./DepartmentField";

const FIELDS_BY_ERROR_CODE = {
  login_id_taken: "loginId",
  student_number_taken: "studentNumber",
  student_exists: "studentNumber",
  department_required: "department",
};

function FormSheet({ form, title, submitLabel, save, onSaved, onClose, children }) {
  const isOnline = useIsOnline();
  const saving = useAccountMutation(save, {
    onSuccess: onSaved,
    onError(error) {
      const field = FIELDS_BY_ERROR_CODE[error.code] ?? "root";
      form.setError(field, { message: getErrorMessage(error) });
    },
  });
  const { isDirty, errors } = form.formState;

  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          tone="school"
          label={submitLabel}
          disabled={!isOnline}
          isLoading={saving.isPending}
          onPress={form.handleSubmit((values) => saving.mutate(values))}
        />
      }
    >
      <ConnectionBanner />
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      {children}
    </Sheet>
  );
}

/** Creates a student, or edits `account`. `save` receives the request body. */
export function StudentFormSheet({ account, save, ...props }) {
  const { t } = useTranslation("accounts");
  const Group = useTheme().isLargeText ? Column : Row;
  const form = useForm({
    defaultValues: {
      displayName: account?.displayName ?? "",
      grade: String(account?.grade ?? ""),
      className: account?.className ?? "",
      studentNumber: String(account?.studentNumber ?? ""),
      department: account?.department ?? "",
    },
  });
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`fields.${name}`),
    rules: getFieldRules("StudentFields", name),
  });
  const getNumberProps = (name) => ({
    ...getFieldProps(name),
    inputMode: "numeric",
    rules: {
      ...getFieldRules("StudentFields", name),
      pattern: { value: /^\d*$/, message: t("fields.digitsOnly") },
    },
  });

  function saveValues(values) {
    return save({
      ...values,
      grade: Number(values.grade),
      studentNumber: Number(values.studentNumber) || null,
      department: values.department.trim() || null,
    });
  }

  return (
    <FormSheet form={form} save={saveValues} {...props}>
      <FormTextField {...getFieldProps("displayName")} autoCorrect={false} />
      <Group gap="md" align="stretch">
        <Column grow>
          <FormTextField {...getNumberProps("grade")} />
        </Column>
        <Column grow>
          <FormTextField {...getFieldProps("className")} autoCorrect={false} />
        </Column>
      </Group>
      <FormTextField {...getNumberProps("studentNumber")} />
      <DepartmentField control={form.control} />
    </FormSheet>
  );
}

export function StaffFormSheet(props) {
  const { t } = useTranslation("accounts");
  const form = useForm({ defaultValues: { displayName: "", loginId: "" } });
  const save = (values) => createStaffAccount({ ...values, loginId: values.loginId || null });

  return (
    <FormSheet form={form} save={save} {...props}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("fields.displayName")}
        autoCorrect={false}
        rules={getFieldRules("NewStaffAccount", "displayName")}
      />
      <FormTextField
        control={form.control}
        name="loginId"
        label={t("fields.loginId")}
        hint={t("fields.loginIdHint")}
        autoCapitalize="none"
        autoCorrect={false}
        rules={getFieldRules("NewStaffAccount", "loginId", { pattern: t("fields.loginIdPattern") })}
      />
    </FormSheet>
  );
}
