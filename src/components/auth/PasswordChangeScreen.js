import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { usePasswordChange } from "../../hooks/auth/useAuthMutations";
import { getFieldConstraints, getFieldRules } from "../../services/fieldRules";
import { AuthFormScreen } from "./AuthFormScreen";
import { PasswordField } from "./PasswordField";

const SCHEMA_NAME = "PasswordChangeRequest";

/** Asks for the current password unless `knownPassword` gives it. Other props go to the frame. */
export function PasswordChangeScreen({ knownPassword, onChanged, ...screenProps }) {
  const { t } = useTranslation("auth");
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { currentPassword: knownPassword ?? "", newPassword: "", confirmation: "" },
  });
  const passwordChange = usePasswordChange();
  const { minLength } = getFieldConstraints(SCHEMA_NAME, "newPassword");
  const submitForm = handleSubmit((values) =>
    passwordChange.mutate(values, { onSuccess: onChanged }),
  );

  return (
    <AuthFormScreen
      title={t("password.changeTitle")}
      icon="key"
      heading={t("password.heading")}
      message={t("password.changeMessage")}
      error={passwordChange.error}
      submitLabel={t("password.submit")}
      isSubmitting={passwordChange.isPending}
      onSubmit={submitForm}
      {...screenProps}
    >
      {!knownPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          rules={getFieldRules(SCHEMA_NAME, "currentPassword")}
          label={t("password.current")}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("newPassword")}
        />
      )}
      <PasswordField
        control={control}
        name="newPassword"
        rules={getFieldRules(SCHEMA_NAME, "newPassword")}
        label={t("password.new")}
        hint={t("common:validation.minLength", { count: minLength })}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("confirmation")}
      />
      <PasswordField
        control={control}
        name="confirmation"
        rules={{
          validate: (value, { newPassword }) => value === newPassword || t("password.mismatch"),
        }}
        label={t("password.confirmation")}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </AuthFormScreen>
  );
}
