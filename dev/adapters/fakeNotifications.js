import { create } from "zustand";

/** The scheduled reminders, which the dev panel lists and opens. */
export const useFakeNotificationsStore = create(() => ({ reminders: [], openReminder: null }));

export const fakeNotifications = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  openPermissionSettings: async () => {},
  needsExactAlarmOptIn: true,
  openExactAlarmSettings: async () => {},
  replaceReminders: async (reminders) => useFakeNotificationsStore.setState({ reminders }),
  onReminderOpen(listener) {
    useFakeNotificationsStore.setState({ openReminder: listener });
    return () => useFakeNotificationsStore.setState({ openReminder: null });
  },
};
