import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { planReminders } from "../../domain/reminderSchedule";
import { useReminderKinds } from "../../hooks/reminders/useReminderKinds";
import { useReminderSources } from "../../hooks/reminders/useReminderSources";
import { addSignOutListener } from "../../services/session";
import { describeReminder } from "./describeReminder";

/** Keeps the phone's pending notifications equal to the plan, and opens a tapped one's screen. */
export function ReminderScheduler() {
  const { t } = useTranslation("reminders");
  const { notifications, crashReports } = useAdapters();
  const { enabledKinds, hasPermission } = useReminderKinds();
  const sources = useReminderSources();
  // The scope runs replacements one at a time, so that two of them cannot interleave.
  const { mutate, mutateAsync } = useMutation({
    scope: { id: "reminders" },
    mutationFn: (reminders) => notifications.replaceReminders(reminders),
    onError: (error) => crashReports.reportError(error),
  });
  const scheduledJsonRef = useRef(null);

  useEffect(() => {
    if (!sources || !hasPermission) {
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

  useEffect(() => addSignOutListener(() => mutateAsync([])), [mutateAsync]);

  useEffect(() => notifications.onReminderOpen((path) => router.navigate(path)), [notifications]);

  return null;
}
