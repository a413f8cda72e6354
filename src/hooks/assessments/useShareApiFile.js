import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "../../device/AdapterContext";
import { getErrorMessage } from "../../i18n/errors";
import { showToast } from "../../store/overlay.store";

/** Downloads a file and opens the system sheet that previews, saves or forwards it. */
export function useShareApiFile() {
  const { files } = useAdapters();
  return useMutation({
    mutationFn: (download) => files.shareApiFile(download),
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });
}
