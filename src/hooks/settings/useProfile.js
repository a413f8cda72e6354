import { useMutation } from "@tanstack/react-query";

import { getErrorMessage } from "../../i18n/errors";
import { shareDataExport } from "../../services/profile.service";
import { showToast } from "../../store/overlay.store";
import { useCurrentUser } from "../../store/session.store";
import { usePendingWrites } from "../sync/useWrites";

const PROFILE_REDUCERS = { "profile.rename": (user, changes) => user && { ...user, ...changes } };

/** The signed-in user with a name change that is still queued, or null during sign-out. */
export function useProfile() {
  const user = useCurrentUser();
  return usePendingWrites({ data: user, dataUpdatedAt: Infinity }, PROFILE_REDUCERS).data;
}

export function useDataExport() {
  return useMutation({
    mutationFn: shareDataExport,
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });
}
