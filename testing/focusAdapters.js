import { AppListPicker } from "../src/components/focus/AppListPicker";

export function createTestFocusLock() {
  let selectedAppIds = [];
  const appCatalog = {
    listApps: async () => [{ id: "videos", name: "Videos", iconUri: "data:," }],
    getSelectedAppIds: async () => selectedAppIds,
    setSelectedAppIds: async (ids) => void (selectedAppIds = ids),
  };
  return {
    getPermissionStatus: jest.fn(async () => "granted"),
    requestPermission: jest.fn(),
    openPermissionSettings: jest.fn(),
    getSelectionCount: jest.fn(async () => selectedAppIds.length),
    AppPicker: ({ onClose }) => <AppListPicker appCatalog={appCatalog} onClose={onClose} />,
    startShield: jest.fn(),
    stopShield: jest.fn(),
  };
}

export function createTestNotifications() {
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    openPermissionSettings: jest.fn(),
    needsExactAlarmOptIn: true,
    openExactAlarmSettings: jest.fn(),
    replaceReminders: jest.fn(),
    onReminderOpen: jest.fn(() => jest.fn()),
  };
}
