import { useTranslation } from "react-i18next";

import { endSession } from "../../services/session";
import { confirmAction } from "../../store/overlay.store";
import { useUnsentWrites } from "../sync/useWrites";

/** Returns the function that signs out after a confirmation, which mentions unsent changes. */
export function useSignOut() {
  const { t } = useTranslation("auth");
  const count = useUnsentWrites().length;

  return async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t("signOut.title"),
      message: count > 0 ? t("signOut.unsentWarning", { count }) : undefined,
      confirmLabel: t("signOut.action"),
      isDestructive: true,
    });
    if (isConfirmed) await endSession();
  };
}
