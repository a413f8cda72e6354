import { getAdapters } from "../device/adapterRegistry";
import { useSessionStore } from "../store/session.store";
import { apiClient } from "./apiClient";
import { endSession } from "./session";
import { submitWrite } from "./writeQueue";

// The server removes every record and file before it responds.
const DELETION_TIMEOUT_MS = 60_000;

export async function saveDisplayName(displayName) {
  const { isSent, response } = await submitWrite({
    kind: "profile.rename",
    payload: { displayName },
    request: { method: "patch", url: "/me", data: { displayName } },
    description: { key: "settings:writes.rename", values: { displayName } },
    invalidates: [["me"]],
    replaceKey: "displayName",
  });
  if (isSent) await useSessionStore.getState().updateUser(response);
}

export function shareDataExport() {
  return getAdapters().files.shareApiFile({
    path: "/me/export",
    name: "bellnote.zip",
    mimeType: "application/zip",
  });
}

/** Deletes the account on the server and, only once that succeeded, its data on the phone. */
export async function deleteAccount() {
  await apiClient.delete("/me", { timeout: DELETION_TIMEOUT_MS });
  await endSession({ isAccountDeleted: true });
}
