import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { OtpInput } from "react-native-otp-entry";

import { useEmailCodeRequest, useEmailSignIn } from "../../hooks/auth/useAuthMutations";
import { showToast } from "../../store/overlay.store";
import { createStylesHook, FONT_FAMILIES, RADIUS, SPACING, useTheme } from "../../theme";
import { Column } from "../Layout";
import { FieldLabel, FieldMessage } from "../TextField";
import { AuthFormScreen } from "./AuthFormScreen";
import { ResendCodeButton } from "./ResendCodeButton";

const CODE_LENGTH = 6;

export function CodeScreen({ email }) {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const { tones, isMotionReduced } = useTheme();
  const inputRef = useRef(null);
  const [code, setCode] = useState("");
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [resendCount, setResendCount] = useState(0);
  const signIn = useEmailSignIn();
  const codeRequest = useEmailCodeRequest();

  const clearCode = () => inputRef.current.setValue("");

  function submitCode(enteredCode) {
    setIsIncomplete(enteredCode.length < CODE_LENGTH);
    if (enteredCode.length < CODE_LENGTH || signIn.isPending) return;
    codeRequest.reset();
    // After a network error the same code can be sent again, so it stays.
    signIn.mutate(
      { email, code: enteredCode },
      { onError: (error) => error.isNetworkError || clearCode() },
    );
  }

  function handleCodeResent() {
    clearCode();
    setResendCount(resendCount + 1);
    showToast(t("code.resent"));
  }

  function resendCode() {
    signIn.reset();
    codeRequest.mutate({ email }, { onSuccess: handleCodeResent });
  }

  return (
    <AuthFormScreen
      title={t("personal.title")}
      icon="mail-open"
      heading={t("code.heading")}
      message={t("code.message", { email })}
      error={signIn.error ?? codeRequest.error}
      submitLabel={t("signIn")}
      isSubmitting={signIn.isPending}
      onSubmit={() => submitCode(code)}
    >
      <Column gap="sm">
        <FieldLabel>{t("code.label")}</FieldLabel>
        <OtpInput
          ref={inputRef}
          type="numeric"
          numberOfDigits={CODE_LENGTH}
          focusColor={tones.brand.accent}
          hideStick={isMotionReduced}
          onTextChange={setCode}
          onFilled={submitCode}
          textInputProps={{ "aria-label": t("code.label") }}
          textProps={{ maxFontSizeMultiplier: 1.3 }}
          theme={styles}
        />
        <FieldMessage error={isIncomplete && t("code.incomplete")} hint={t("code.hint")} />
      </Column>
      <ResendCodeButton key={resendCount} isLoading={codeRequest.isPending} onPress={resendCode} />
    </AuthFormScreen>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  containerStyle: { gap: SPACING.sm },
  pinCodeContainerStyle: {
    flex: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedPinCodeContainerStyle: {
    borderColor: tones.brand.accent,
    boxShadow: `0 0 0 3px ${tones.brand.fill}`,
  },
  pinCodeTextStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, color: colors.text },
}));
