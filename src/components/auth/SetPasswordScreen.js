import { useTranslation } from "react-i18next";

import { useSignOut } from "../../hooks/auth/useSignOut";
import { useSessionStore } from "../../store/session.store";
import { IconButton } from "../IconButton";
import { PasswordChangeScreen } from "./PasswordChangeScreen";

/** The forced change of a temporary password. The root layout leaves it once the session allows. */
export function SetPasswordScreen() {
  const { t } = useTranslation("auth");
  const temporaryPassword = useSessionStore((state) => state.temporaryPassword);
  const displayName = useSessionStore((state) => state.user?.displayName);
  const confirmSignOut = useSignOut();

  return (
    <PasswordChangeScreen
      title={t("password.setTitle")}
      subtitle={displayName}
      message={t("password.setMessage")}
      backKind="none"
      actions={
        <IconButton icon="log-out-outline" label={t("signOut.action")} onPress={confirmSignOut} />
      }
      knownPassword={temporaryPassword}
    />
  );
}
