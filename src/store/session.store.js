import { create } from "zustand";

import { getAdapters } from "../device/adapterRegistry";
import { createStorage } from "./storage";

const PROFILE_KEY = "profile";
const SIGNED_OUT_STATE = {
  status: "signedOut",
  token: null,
  user: null,
  mustChangePassword: false,
  hasExpired: false,
  /** Kept in memory only, so that the forced password change need not ask for it again. */
  temporaryPassword: null,
};

const sessionStorage = createStorage("session");

/** Reads the session that `save` stored, or null. The iOS keychain outlives an uninstall. */
export async function readStoredSession() {
  const [token, profile] = await Promise.all([
    getAdapters().tokenStorage.readToken(),
    sessionStorage.getItem(PROFILE_KEY),
  ]);
  return token && profile ? { token, ...profile } : null;
}

/** Who is signed in. `services/session.js` starts and ends sessions along with the user's data. */
export const useSessionStore = create((set, get) => ({
  ...SIGNED_OUT_STATE,
  /** @type {"restoring" | "signedOut" | "signedIn"} */
  status: "restoring",
  /** The deep link to open after sign-in. */
  pendingPath: null,

  async save({ token, user, mustChangePassword = false }) {
    await getAdapters().tokenStorage.writeToken(token);
    await sessionStorage.setItem(PROFILE_KEY, { user, mustChangePassword });
    set({ status: "signedIn", token, user, mustChangePassword, hasExpired: false });
  },

  /** Replaces the cached user with a newer copy from the server. */
  async updateUser(user) {
    if (get().user?.id !== user.id) return;
    set({ user });
    await sessionStorage.setItem(PROFILE_KEY, {
      user,
      mustChangePassword: get().mustChangePassword,
    });
  },

  async clear({ hasExpired = false } = {}) {
    set({ ...SIGNED_OUT_STATE, hasExpired });
    // Both start now, so that neither can follow and undo a `save` that begins meanwhile.
    await Promise.all([
      sessionStorage.removeItem(PROFILE_KEY),
      getAdapters().tokenStorage.deleteToken(),
    ]);
  },

  /** The server refused the token. The user's cache and queue stay for their next sign-in. */
  expire: () => get().clear({ hasExpired: true }),

  setPendingPath: (pendingPath) => set({ pendingPath }),
}));

export function useCurrentUser() {
  return useSessionStore((state) => state.user);
}

export function selectCanUseApp(state) {
  return state.status === "signedIn" && !state.mustChangePassword;
}
