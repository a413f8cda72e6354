import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useAdapters } from "../../device/AdapterContext";
import { getRefusalCode, MAX_PAGE_COUNT, moveItem, PDF_MIME_TYPE } from "../../domain/uploadDraft";

function appendFile(draft, file) {
  const code = getRefusalCode(draft.files, file);
  return code ? refuseFile(draft, file, code) : { ...draft, files: [...draft.files, file] };
}

function refuseFile(draft, file, code) {
  return { ...draft, refusals: [...draft.refusals, { code, fileName: file.name }] };
}

/** The files chosen for one upload, in page order, and the refusals of the last selection. */
export function useUploadDraft() {
  const { documentPicker, images, photoLibrary } = useAdapters();
  const [draft, setDraft] = useState({ files: [], refusals: [] });
  const [isAdding, setIsAdding] = useState(false);
  const remainingCount = MAX_PAGE_COUNT - draft.files.length;

  const updateFiles = (update) => setDraft(({ files }) => ({ files: update(files), refusals: [] }));

  function addFile(file) {
    const key = randomUUID();
    setDraft((current) => appendFile(current, { ...file, key }));
  }

  async function addPhoto(photo) {
    try {
      addFile(await images.downscaleImage(photo));
    } catch {
      // The server decodes more formats than some phones (HEIC), and gives the reason if it cannot.
      addFile(photo);
    }
  }

  async function addSelection(pickFiles, addPickedFile) {
    setDraft((current) => ({ ...current, refusals: [] }));
    setIsAdding(true);
    try {
      // One at a time: decoding 30 full-size photos at once would exhaust the phone's memory.
      for (const file of await pickFiles()) await addPickedFile(file);
    } catch {
      setDraft((current) => refuseFile(current, {}, "picker_failed"));
    } finally {
      setIsAdding(false);
    }
  }

  return {
    ...draft,
    isAdding,
    remainingCount,
    addPhoto,
    pickPhotos: () =>
      addSelection(() => photoLibrary.pickImages({ limit: remainingCount }), addPhoto),
    pickPdfs: () =>
      addSelection(
        () => documentPicker.pickDocuments({ mimeTypes: [PDF_MIME_TYPE], multiple: true }),
        addFile,
      ),
    moveFile: (fromIndex, toIndex) => updateFiles((files) => moveItem(files, fromIndex, toIndex)),
    removeFile: (key) => updateFiles((files) => files.filter((file) => file.key !== key)),
  };
}
