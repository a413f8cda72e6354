import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { showToast } from "../../store/overlay.store";

/** The text and photo of the message that the student is writing. */
export function useMessageDraft() {
  const { t } = useTranslation("tutor");
  const { images, photoLibrary } = useAdapters();
  const [text, setText] = useState("");
  const [photo, setPhoto] = useState(null);

  async function attachPhoto(image) {
    setPhoto(await images.downscaleImage(image));
  }

  async function pickPhoto() {
    try {
      const [image] = await photoLibrary.pickImages({ limit: 1 });
      if (image) await attachPhoto(image);
    } catch {
      showToast(t("composer.photoFailed"), "error");
    }
  }

  return {
    text,
    photo,
    isEmpty: !text.trim() && !photo,
    setText,
    attachPhoto,
    pickPhoto,
    removePhoto: () => setPhoto(null),
    clear() {
      setText("");
      setPhoto(null);
    },
  };
}
