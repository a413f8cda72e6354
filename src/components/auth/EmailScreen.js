import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useEmailCodeRequest } from "../../hooks/auth/useAuthMutations";
import { getFieldRules } from "../../services/fieldRules";
import { FormTextField } from "../FormTextField";
import { AuthFormScreen } from "./AuthFormScreen";

export function EmailScreen() {
  const { t } = useTranslation("auth");
  const { control, handleSubmit } = useForm({ defaultValues: { email: "" } });
  const codeRequest = useEmailCodeRequest();
  // The address is the form's only value, so it is what the server found invalid.
  const isAddressInvalid = codeRequest.error?.code === "invalid_request";

  const submitForm = handleSubmit((values) => {
    const params = { email: values.email.trim() };
    codeRequest.mutate(params, {
      onSuccess: () => router.push({ pathname: "/auth/code", params }),
    });
  });

  return (
    <AuthFormScreen
      title={t("personal.title")}
      icon="mail"
      heading={t("personal.heading")}
      message={t("personal.message")}
      error={isAddressInvalid ? null : codeRequest.error}
      submitLabel={t("personal.submit")}
      isSubmitting={codeRequest.isPending}
      onSubmit={submitForm}
    >
      <FormTextField
        autoFocus
        control={control}
        name="email"
        rules={getFieldRules("EmailCodeRequest", "email")}
        label={t("personal.email")}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        {...(isAddressInvalid && { error: t("personal.invalidEmail") })}
      />
    </AuthFormScreen>
  );
}
