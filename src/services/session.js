import { getAdapters } from "../device/adapterRegistry";
import { readStoredSession, useSessionStore } from "../store/session.store";
import { removeSubjectHues } from "../store/subjectHues.store";
import { deleteUserValues, loadUserValues } from "../store/userValues.store";
import { useWriteQueueStore } from "../store/writeQueue.store";
import { revokeToken } from "./auth.service";
import { deleteQueryCache, openQueryCache } from "./queryClient";
import { closeWriteQueue, openWriteQueue, resumeWriteQueue } from "./writeQueue";

const signOutListeners = new Set();

/**
 * Registers work to await before sign-out, while the user's queue and values are still open.
 * Returns the function that unregisters it.
 */
export function addSignOutListener(listener) {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

/** Takes the `{token, user, mustChangePassword}` of a sign-in or a password change. */
export async function startSession(session) {
  const userId = session.user.id;
  if (useSessionStore.getState().user?.id !== userId) {
    openQueryCache(userId);
    await Promise.all([loadUserValues(userId), openWriteQueue(userId)]);
  }
  await useSessionStore.getState().save(session);
  resumeWriteQueue();
}

/** Opens the stored session without a request, so that the app also starts offline. */
export async function restoreSession() {
  try {
    const session = await readStoredSession();
    if (session) return await startSession(session);
  } catch (error) {
    // Android can invalidate the keystore. Signing in again replaces the unreadable token.
    getAdapters().crashReports.reportError(error);
  }
  useSessionStore.setState({ status: "signedOut" });
}

/** Removes the user's data from the phone, except unsent writes of an account that still exists. */
export async function endSession({ isAccountDeleted = false } = {}) {
  const { token, clear } = useSessionStore.getState();
  // After account deletion, a 401 of another request may have cleared the session already.
  const { userId } = useWriteQueueStore.getState();
  const { files, images } = getAdapters();
  await Promise.all([...signOutListeners].map((listener) => listener({ isAccountDeleted })));
  await clear();
  await Promise.all([
    closeWriteQueue({ discardUnsent: isAccountDeleted }),
    deleteQueryCache(),
    deleteUserValues(),
    files.deleteTemporaryFiles(),
    images.clearCache(),
  ]);
  if (isAccountDeleted) {
    removeSubjectHues(userId);
    return;
  }
  try {
    await revokeToken(token);
  } catch (error) {
    // Sign-out must work offline. The token is gone from the phone and expires on the server.
    console.warn(`The session token was not revoked: ${error.code}`);
  }
}
