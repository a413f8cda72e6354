import { useState } from "react";
import { useTranslation } from "react-i18next";

import { reportQuestion } from "../../services/quizzes.service";
import { showToast } from "../../store/overlay.store";
import { ActionSheet } from "../ActionSheet";
import { IconButton } from "../IconButton";

const REASON_ICONS = { wrongKey: "close-circle", unclear: "help-circle", notInNote: "document" };

export function ReportButton({ questionId, ...buttonProps }) {
  const { t } = useTranslation("quizzes");
  const [isOpen, setIsOpen] = useState(false);

  async function sendReport(reason) {
    await reportQuestion(questionId, reason);
    showToast(t("report.done"));
  }

  return (
    <>
      <IconButton
        icon="flag-outline"
        label={t("report.title")}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <ActionSheet
        visible={isOpen}
        title={t("report.title")}
        subtitle={t("report.effect")}
        actions={Object.entries(REASON_ICONS).map(([reason, icon]) => ({
          label: t(`report.reasons.${reason}`),
          icon,
          tone: "exam",
          onPress: () => sendReport(reason),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
