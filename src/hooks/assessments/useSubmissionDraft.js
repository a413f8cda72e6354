import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useAdapters } from "../../device/AdapterContext";
import { addSubmissionFiles, MAX_SUBMISSION_FILE_COUNT } from "../../domain/submissions";
import { getErrorMessage } from "../../i18n/errors";
import { enqueueSubmission } from "../../services/assessments.service";
import { showToast } from "../../store/overlay.store";
import { useDiscardGuard } from "../useDiscardGuard";

const EMPTY_DRAFT = { files: [], refusals: [] };

const showError = (error) => showToast(getErrorMessage(error), "error");

/** The files chosen for `assessment` and not yet handed to the upload queue. */
export function useSubmissionDraft(assessment) {
  const { documentPicker, images, photoLibrary } = useAdapters();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  useDiscardGuard(draft.files.length > 0);

  const queueing = useMutation({
    mutationFn: () => enqueueSubmission(assessment, draft.files),
    onSuccess: () => setDraft(EMPTY_DRAFT),
    onError: showError,
  });

  function addFiles(pickedFiles) {
    setDraft(({ files }) => addSubmissionFiles(files, pickedFiles));
  }

  // No MIME filter: Android reports HWP under several types, so the extension decides.
  function pickDocuments() {
    documentPicker.pickDocuments({ multiple: true }).then(addFiles, showError);
  }

  // Re-encoding removes the photo's location, which the teacher would otherwise receive.
  async function readLibraryPhotos() {
    const limit = MAX_SUBMISSION_FILE_COUNT - draft.files.length;
    const photos = [];
    for (const photo of await photoLibrary.pickImages({ limit })) {
      try {
        photos.push(await images.downscaleImage(photo));
      } catch {
        showError({ code: "submission_file_damaged", details: { fileName: photo.name } });
      }
    }
    return photos;
  }

  const photoPicking = useMutation({
    mutationFn: readLibraryPhotos,
    onSuccess: addFiles,
    onError: showError,
  });

  function removeFile(file) {
    setDraft(({ files }) => ({ files: files.filter((entry) => entry !== file), refusals: [] }));
  }

  return {
    ...draft,
    isQueueing: queueing.isPending,
    isAddingPhotos: photoPicking.isPending,
    pickDocuments,
    pickPhotos: () => photoPicking.mutate(),
    removeFile,
    submitFiles: () => queueing.mutate(),
  };
}
