import { focusManager, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { planReminders } from "../../domain/reminderSchedule";
import { useReminderKinds } from "../../hooks/reminders/useReminderKinds";
import { useReminderSources } from "../../hooks/reminders/useReminderSources";
import { addSignOutListener } from "../../services/session";
import { describeReminder } from "./describeReminder";

const TAB_PATHS = ["/student/home", "/student/timetable", "/student/focus"];

function openReminderPath(path) {
  // Navigating to a tab from a screen above the tabs would push a second tab navigator.
  if (TAB_PATHS.includes(path) && router.canDismiss()) {
    router.dismissTo(path);
  } else {
    router.navigate(path);
  }
}

/** Keeps the phone's pending notifications equal to the plan, and opens a tapped one's screen. */
export function ReminderScheduler() {
  const { t } = useTranslation("reminders");
  const { notifications, crashReports } = useAdapters();
  const { enabledKinds, hasPermission } = useReminderKinds();
  const sources = useReminderSources();
  const scheduledJsonRef = useRef(null);
  const isSigningOutRef = useRef(false);
  // The scope runs replacements one at a time, so that two of them cannot interleave.
  const { mutate, mutateAsync } = useMutation({
    scope: { id: "reminders" },
    mutationFn: (reminders) => notifications.replaceReminders(reminders),
    onError: (error) => crashReports.reportError(error),
  });

  useEffect(() => {
    // Sign-out ends a running focus session, which changes the plan after it was cancelled.
    if (!sources || !hasPermission || isSigningOutRef.current) {
      return;
    }
    const reminders = planReminders(enabledKinds, sources).map((reminder) =>
      describeReminder(reminder, t),
    );
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson !== scheduledJsonRef.current) {
      scheduledJsonRef.current = remindersJson;
      mutate(reminders);
    }
  }, [enabledKinds, sources, hasPermission, mutate, t]);

  useEffect(() => {
    return addSignOutListener(() => {
      isSigningOutRef.current = true;
      return mutateAsync([]);
    });
  }, [mutateAsync]);

  // Scheduling again on each return to the app repairs a failure and applies the exact alarm opt-in.
  useEffect(() => {
    return focusManager.subscribe((isFocused) => {
      if (isFocused) scheduledJsonRef.current = null;
    });
  }, []);

  useEffect(() => notifications.onReminderOpen(openReminderPath), [notifications]);

  return null;
}
