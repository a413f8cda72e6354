import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { i18n } from "../i18n";

const CHANNEL_ID = "reminders";

// iOS rounds a trigger down to the second, and throws if that is not in the future.
const MIN_LEAD_TIME_MS = 2000;

// Android 14 stopped granting exact alarms at installation.
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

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

const isDue = (timestamp) => timestamp < Date.now() + MIN_LEAD_TIME_MS;

// A reminder that is due may still await delivery, as Android's inexact alarms do.
async function cancelFutureReminders() {
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!isDue(content.data.dueAt)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

/** @param {Reminder[]} reminders */
async function replaceReminders(reminders) {
  await cancelFutureReminders();
  for (const { date, title, body, path } of reminders) {
    if (isDue(date.getTime())) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path, dueAt: date.getTime() } },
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
    needsExactAlarmOptIn:
      Platform.OS === "android" && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL,
    openExactAlarmSettings: () =>
      Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"),
    replaceReminders,
    onReminderOpen,
  };
}
