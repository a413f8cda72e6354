import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUploadRetry } from "../../hooks/uploads/useUploads";
import { getErrorMessage } from "../../i18n/errors";
import { retryWrite, retryWriteWithoutFile } from "../../services/writeQueue";
import { showToast } from "../../store/overlay.store";
import { Button } from "../Button";

// Sending the same files again would end the same way.
const FILE_ERROR_CODES = [
  "file_damaged",
  "file_missing",
  "file_type_unsupported",
  "hwp_unsupported",
  "image_too_large",
  "image_too_many_pixels",
  "payload_too_large",
  "pdf_password_protected",
  "too_many_pages",
];

/** The one action that can get past the upload's error. `write` is set if the transfer failed. */
export function UploadRecoveryButton({ progress, write, cancellation }) {
  const { t } = useTranslation("uploads");
  const retry = useUploadRetry(progress.id);
  const { code, details } = progress.error;
  const showError = (error) => showToast(getErrorMessage(error), "error");

  function retryUpload() {
    if (write) retryWrite(write.id);
    else retry.mutate(undefined, { onError: showError });
  }

  async function chooseOtherFiles() {
    // Cancelling unmounts this button, after which the callbacks of `mutate` would not run.
    try {
      await cancellation.mutateAsync();
      const params = progress.subject ? { subject: progress.subject } : {};
      router.replace({ pathname: "/student/upload", params });
    } catch (error) {
      showError(error);
    }
  }

  if (write?.files.length > 1 && details?.fileIndex !== undefined) {
    return (
      <Button
        tone="notes"
        label={t("failure.sendRest")}
        onPress={() => retryWriteWithoutFile(write.id, details.fileIndex)}
      />
    );
  }
  if (FILE_ERROR_CODES.includes(code)) {
    return <Button tone="notes" label={t("failure.chooseOther")} onPress={chooseOtherFiles} />;
  }
  return (
    <Button
      tone="notes"
      icon="refresh"
      label={t("common:retry")}
      isLoading={retry.isPending}
      onPress={retryUpload}
    />
  );
}
