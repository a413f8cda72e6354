import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useUpload, useUploadCancellation } from "../../hooks/uploads/useUploads";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { confirmAction, showToast } from "../../store/overlay.store";
import { SPACING } from "../../theme";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ProgressBar } from "../ProgressBar";
import { QueryPlaceholder } from "../QueryState";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { SkippedPages } from "./SkippedPages";
import { UploadHero } from "./UploadHero";
import { UploadRecoveryButton } from "./UploadRecoveryButton";
import { UploadResultScreen } from "./UploadResultScreen";
import { UploadSteps } from "./UploadSteps";
import { formatUploadName, formatUploadStatus, UPLOAD_STATUS_MARKS } from "./uploadText";

function UnfinishedUploadScreen({ progress, write, query }) {
  const { t } = useTranslation("uploads");
  const isOnline = useIsOnline();
  const cancellation = useUploadCancellation(progress.id, write);
  const { status, step, error } = progress;
  const isFailed = status === "failed";
  const isOnServer = step !== "sending";

  function getMessage() {
    if (isFailed) return getErrorMessage(error);
    if (status === "waiting") return t(isOnline ? "processing.queued" : "processing.offline");
    return t(isOnServer ? "processing.canLeave" : "processing.keepOpen");
  }

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t("cancel.title"),
      message: t("cancel.message"),
      confirmLabel: t("cancel.action"),
      cancelLabel: t("cancel.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await cancellation.mutateAsync();
      showToast(t("cancel.done"));
      navigateBack();
    } catch (refusal) {
      showToast(getErrorMessage(refusal), "error");
    }
  }

  const footer = (
    <>
      {isFailed && (
        <UploadRecoveryButton
          progress={progress}
          write={isOnServer ? undefined : write}
          cancellation={cancellation}
        />
      )}
      <Button
        variant="outline"
        tone="neutral"
        label={t("cancel.action")}
        isLoading={cancellation.isPending}
        onPress={confirmCancellation}
      />
    </>
  );

  return (
    <Screen
      title={t(isFailed ? "compose.title" : "processing.title")}
      subtitle={formatUploadName(progress)}
      footer={footer}
    >
      <UploadHero
        {...(status !== "running" && UPLOAD_STATUS_MARKS[status])}
        title={formatUploadStatus(progress)}
        message={getMessage()}
      />
      {!isFailed && (
        <ProgressBar
          tone="notes"
          value={progress.fraction}
          label={t("processing.title")}
          style={styles.bar}
        />
      )}
      {!isFailed && isOnServer && (!isOnline || query.isError) && (
        <Banner icon="cloud-offline" tone="neutral" message={t("processing.progressUnavailable")} />
      )}
      {error?.details?.fileName && (
        <Banner icon="document" tone="danger" message={error.details.fileName} />
      )}
      {isFailed && <SkippedPages pages={query.data?.skippedPages ?? []} />}
      <UploadSteps progress={progress} />
    </Screen>
  );
}

export function ProcessingScreen({ uploadId }) {
  const { t } = useTranslation("uploads");
  const { write, query, progress } = useUpload(uploadId);

  if (!progress || query.error?.status === 404) {
    return (
      <Screen title={t("processing.title")}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (progress.status === "done") {
    return <UploadResultScreen upload={query.data} progress={progress} />;
  }
  return <UnfinishedUploadScreen progress={progress} write={write} query={query} />;
}

const styles = StyleSheet.create({
  bar: { marginBottom: SPACING.sm },
});
