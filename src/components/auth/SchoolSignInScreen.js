import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSchoolSignIn } from "../../hooks/auth/useAuthMutations";
import { getFieldRules } from "../../services/fieldRules";
import { FormTextField } from "../FormTextField";
import { AuthFormScreen } from "./AuthFormScreen";
import { PasswordField } from "./PasswordField";

export function SchoolSignInScreen() {
  const { t } = useTranslation("auth");
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { loginId: "", password: "" },
  });
  const signIn = useSchoolSignIn();
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <AuthFormScreen
      title={t("school.title")}
      icon="school"
      tone="school"
      heading={t("school.heading")}
      message={t("school.message")}
      error={signIn.error}
      submitLabel={t("signIn")}
      isSubmitting={signIn.isPending}
      onSubmit={submitForm}
    >
      <FormTextField
        autoFocus
        control={control}
        name="loginId"
        rules={getFieldRules("SchoolSignInRequest", "loginId")}
        label={t("school.loginId")}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        rules={getFieldRules("SchoolSignInRequest", "password")}
        label={t("school.password")}
        hint={t("school.forgotPassword")}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </AuthFormScreen>
  );
}
