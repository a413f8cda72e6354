import { useTranslation } from "react-i18next";

import { useLeaveSchool } from "../../hooks/onboarding/useSchools";
import { getErrorMessage } from "../../i18n/errors";
import { confirmAction, showToast } from "../../store/overlay.store";
import { Button } from "../Button";

export function LeaveSchoolButton({ onLeft }) {
  const { t } = useTranslation("onboarding");
  const leaveSchool = useLeaveSchool();

  async function confirmLeaving() {
    const dialog = {
      title: t("leave.title"),
      message: t("leave.message"),
      confirmLabel: t("leave.confirm"),
      isDestructive: true,
    };
    if (!(await confirmAction(dialog))) {
      return;
    }
    // Leaving unmounts this button, and the callbacks of `mutate` do not run after an unmount.
    try {
      await leaveSchool.mutateAsync();
      onLeft();
    } catch (error) {
      showToast(getErrorMessage(error), "error");
    }
  }

  return (
    <Button
      variant="plain"
      tone="neutral"
      label={t("leave.action")}
      isLoading={leaveSchool.isPending}
      onPress={confirmLeaving}
    />
  );
}
