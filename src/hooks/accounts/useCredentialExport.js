import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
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

  async function shareSpreadsheet() {
    const content = await createCredentialSpreadsheet(credentials, i18n.language);
    await files.shareContent({ content, name: t("slips.fileName"), mimeType: XLSX_MIME_TYPE });
  }

  const sharing = useMutation({ mutationFn: shareSpreadsheet, onError: showError });
  const hasShared = !sharing.isIdle;

  // The share sheet needs a file, which must not keep the passwords on the phone.
  useEffect(() => {
    if (hasShared) return () => files.deleteTemporaryFiles();
  }, [files, hasShared]);

  return {
    printing: useMutation({
      mutationFn: () => printer.printHtml(buildSlipsHtml(credentials, user.schoolName)),
      onError: showError,
    }),
    sharing,
  };
}
