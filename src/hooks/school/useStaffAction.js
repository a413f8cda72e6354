import { useMutation } from "@tanstack/react-query";

import { getErrorMessage } from "../../i18n/errors";
import { queryClient } from "../../services/queryClient";
import { showToast } from "../../store/overlay.store";

/** An online write that shows a failure as a toast and refetches `resource` either way. */
export function useStaffAction(resource, mutationFn, onSuccess) {
  return useMutation({
    mutationFn,
    onSuccess,
    onError: (error) => showToast(getErrorMessage(error), "error"),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [resource] }),
  });
}
