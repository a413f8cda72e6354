import { create } from "zustand";
import { persist } from "zustand/middleware";

import { AppListPicker } from "../../src/components/focus/AppListPicker";

const APP_COLORS = {
  Chat: "#EAB308",
  Comics: "#16A34A",
  Games: "#7C3AED",
  Photos: "#DB2777",
  Videos: "#DC2626",
};

function createIconUri(name) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 36 36"><path d="M0 0h36v36H0z" fill="${APP_COLORS[name]}"/><text x="18" y="25" fill="white" font-family="sans-serif" font-size="19" text-anchor="middle">${name[0]}</text></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** The operating system's side of the lock. It is kept in localStorage, so it survives a reload. */
export const useFakeFocusLockStore = create(
  persist(() => ({ permissionStatus: "undetermined", selectedAppIds: [], shieldEndsAt: 0 }), {
    name: "bellnote.dev.focusLock",
  }),
);

const { getState, setState } = useFakeFocusLockStore;

const appCatalog = {
  listApps: async () =>
    Object.keys(APP_COLORS).map((name) => ({ id: name, name, iconUri: createIconUri(name) })),
  getSelectedAppIds: async () => getState().selectedAppIds,
  setSelectedAppIds: async (selectedAppIds) => setState({ selectedAppIds }),
};

/** @type {import("../../src/device/focusLock").FocusLock} */
export const fakeFocusLock = {
  getPermissionStatus: async () => getState().permissionStatus,
  requestPermission: async () => setState({ permissionStatus: "granted" }),
  openPermissionSettings: async () => setState({ permissionStatus: "granted" }),
  getSelectionCount: async () => getState().selectedAppIds.length,
  AppPicker: ({ onClose }) => <AppListPicker appCatalog={appCatalog} onClose={onClose} />,
  startShield: async ({ endsAt }) => setState({ shieldEndsAt: endsAt.getTime() }),
  stopShield: async () => setState({ shieldEndsAt: 0 }),
};
