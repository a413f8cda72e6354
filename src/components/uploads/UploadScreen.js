import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_SUBJECT_LENGTH } from "../../domain/uploadDraft";
import { useUploadDraft } from "../../hooks/uploads/useUploadDraft";
import { useUploadCreation } from "../../hooks/uploads/useUploads";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { showToast } from "../../store/overlay.store";
import { getUserValue, setUserValue } from "../../store/userValues.store";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { AiDisclosureSheet } from "./AiDisclosureSheet";
import { DraftFileList } from "./DraftFileList";
import { PageCamera } from "./PageCamera";
import { SourceButtons, SourceList } from "./SourceChoices";
import { SubjectField } from "./SubjectField";
import { UploadHero } from "./UploadHero";

const DISCLOSURE_ACCEPTED_KEY = "uploads.isDisclosureAccepted";

export function UploadScreen({ initialSubject = "", startsWithCamera = false }) {
  const { t } = useTranslation("uploads");
  const isOnline = useIsOnline();
  const draft = useUploadDraft();
  const creation = useUploadCreation();
  const [subject, setSubject] = useState(initialSubject.slice(0, MAX_SUBJECT_LENGTH));
  const [isCameraOpen, setIsCameraOpen] = useState(startsWithCamera);
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const hasFiles = draft.files.length > 0;
  const allowLeave = useDiscardGuard(hasFiles);

  function openProcessing(uploadId) {
    allowLeave();
    router.replace(`/student/uploads/${uploadId}`);
  }

  function createUpload() {
    creation.mutate(
      { subject: subject.trim() || null, files: draft.files },
      { onSuccess: openProcessing, onError: () => showToast(t("compose.saveFailed"), "error") },
    );
  }

  function submitDraft() {
    if (getUserValue(DISCLOSURE_ACCEPTED_KEY)) createUpload();
    else setIsDisclosureOpen(true);
  }

  function acceptDisclosure() {
    setIsDisclosureOpen(false);
    setUserValue(DISCLOSURE_ACCEPTED_KEY, true);
    createUpload();
  }

  if (isCameraOpen) {
    return (
      <PageCamera
        files={draft.files}
        onCapture={draft.addPhoto}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }

  const sourceProps = {
    handlers: {
      camera: () => setIsCameraOpen(true),
      library: draft.pickPhotos,
      pdf: draft.pickPdfs,
    },
    disabled: draft.isAdding || draft.remainingCount === 0,
  };
  const submitButton = (
    <Button
      tone="notes"
      icon="sparkles"
      label={t("compose.submit")}
      isLoading={creation.isPending || draft.isAdding}
      onPress={submitDraft}
    />
  );

  return (
    <Screen
      title={t("compose.title")}
      subtitle={subject.trim()}
      footer={(hasFiles || draft.isAdding) && submitButton}
    >
      {!isOnline && <Banner icon="cloud-offline" tone="neutral" message={t("compose.offline")} />}
      {draft.refusals.map((refusal, index) => (
        <Banner
          key={index}
          tone="danger"
          title={refusal.fileName}
          message={getErrorMessage(refusal)}
        />
      ))}
      {hasFiles ? (
        <>
          <SubjectField value={subject} onChange={setSubject} />
          <SectionHeader title={t("compose.fileCount", { count: draft.files.length })} />
          <DraftFileList files={draft.files} onMove={draft.moveFile} onRemove={draft.removeFile} />
          <SourceButtons {...sourceProps} />
        </>
      ) : (
        <>
          <UploadHero
            icon="sparkles"
            tone="notes"
            title={t("compose.heading")}
            message={t("compose.message")}
          />
          <SourceList {...sourceProps} />
        </>
      )}
      {isDisclosureOpen && (
        <AiDisclosureSheet onAccept={acceptDisclosure} onClose={() => setIsDisclosureOpen(false)} />
      )}
    </Screen>
  );
}
