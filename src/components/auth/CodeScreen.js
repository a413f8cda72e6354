import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useEmailCodeRequest, useEmailSignIn } from "../../hooks/auth/useAuthMutations";
import { showToast } from "../../store/overlay.store";
import { AuthFormScreen } from "./AuthFormScreen";
import { CODE_LENGTH, CodeField } from "./CodeField";
import { ResendCodeButton } from "./ResendCodeButton";

export function CodeScreen({ email }) {
  const { t } = useTranslation("auth");
  const digitBoxesRef = useRef(null);
  const [code, setCode] = useState("");
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [resendCount, setResendCount] = useState(0);
  const signIn = useEmailSignIn();
  const codeRequest = useEmailCodeRequest();

  function clearCode() {
    setCode("");
    digitBoxesRef.current?.setValue("");
  }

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
      <CodeField
        digitBoxesRef={digitBoxesRef}
        code={code}
        error={isIncomplete && t("code.incomplete")}
        onChange={setCode}
        onFilled={submitCode}
      />
      <ResendCodeButton key={resendCount} isLoading={codeRequest.isPending} onPress={resendCode} />
    </AuthFormScreen>
  );
}
