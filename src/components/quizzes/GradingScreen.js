import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { discardWrite, retryWrite } from "../../services/writeQueue";
import { EmptyState } from "../EmptyState";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { WorkInProgress } from "./WorkInProgress";

function GradingState({ write }) {
  const { t } = useTranslation("quizzes");
  const isOnline = useIsOnline();

  async function discardAnswers() {
    await discardWrite(write.id);
    navigateBack();
  }

  if (write.status === "failed") {
    // The note of these questions was deleted, so no retry can succeed.
    const isGone = write.error.status === 404;
    return (
      <EmptyState
        icon="alert-circle"
        tone="exam"
        title={t("grading.failedTitle")}
        message={getErrorMessage(write.error)}
        actionLabel={t(isGone ? "common:confirm" : "common:retry")}
        onAction={isGone ? discardAnswers : () => retryWrite(write.id)}
      />
    );
  }
  if (!isOnline || write.isDeferred) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="notes"
        title={t("grading.savedTitle")}
        message={t("grading.savedMessage")}
        actionLabel={t("common:done")}
        onAction={navigateBack}
      />
    );
  }
  return <WorkInProgress title={t("grading.title")} message={t("grading.message")} />;
}

/** Shown while `write`, which holds the answers, has not reached the server. */
export function GradingScreen({ title, write }) {
  const { t } = useTranslation("quizzes");

  return (
    <Screen title={t("results.title")} subtitle={title} backKind="close">
      <GradingState write={write} />
    </Screen>
  );
}
