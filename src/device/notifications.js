import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { i18n } from "../i18n";

const CHANNEL_ID = "reminders";

/**
 * @typedef {object} Reminder
 * @property {Date} date
 * @property {string} title
 * @property {string} body
 * @property {string} path The route that a tap opens.
 */

// Android 13 shows the permission prompt only after a channel exists.
async function createAndroidChannel() {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t("reminders:title"),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** @param {Reminder[]} reminders */
async function replaceReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { date, title, body, path } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Calls `listener(path)` for each tapped reminder, including one that launched the app. */
function onReminderOpen(listener) {
  function handleResponse(response) {
    const path = response?.notification.request.content.data?.path;
    if (path) {
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    openPermissionSettings: () => Linking.openSettings(),
    replaceReminders,
    onReminderOpen,
  };
}
