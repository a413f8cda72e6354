import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { buildSlipsHtml } from "../../components/accounts/slipsHtml";
import { useAdapters } from "../../device/AdapterContext";
import { getErrorMessage } from "../../i18n/errors";
import { createCredentialSpreadsheet } from "../../services/accounts.service";
import { showToast } from "../../store/overlay.store";
import { useCurrentUser } from "../../store/session.store";

const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const showError = (error) => showToast(getErrorMessage(error), "error");

/** Returns the two mutations that hand out `credentials`. */
export function useCredentialExport(credentials) {
  const { t, i18n } = useTranslation("accounts");
  const { printer, files } = useAdapters();
  const user = useCurrentUser();
  const hasSharedRef = useRef(false);

  async function shareSpreadsheet() {
    const content = await createCredentialSpreadsheet(credentials, i18n.language);
    hasSharedRef.current = true;
    await files.shareContent({ content, name: t("slips.fileName"), mimeType: XLSX_MIME_TYPE });
  }

  // The share sheet needs a file, which must not keep the passwords on the phone.
  useEffect(
    () => () => {
      if (hasSharedRef.current) files.deleteTemporaryFiles();
    },
    [files],
  );

  return {
    printing: useMutation({
      mutationFn: () => printer.printHtml(buildSlipsHtml(credentials, user.schoolName)),
      onError: showError,
    }),
    sharing: useMutation({ mutationFn: shareSpreadsheet, onError: showError }),
  };
}
