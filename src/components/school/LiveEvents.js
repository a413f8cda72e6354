import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { useAdapters } from "../../device/AdapterContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { i18n } from "../../i18n";
import { queryClient } from "../../services/queryClient";
import { showToast } from "../../store/overlay.store";
import { useCurrentUser, useSessionStore } from "../../store/session.store";

// A class submitting at once produces a burst of events, which one refetch covers.
const REFETCH_DELAY_MS = 500;

const RESOURCES_BY_TOPIC = {
  notice: ["notices"],
  assessment: ["assessments"],
  club: ["clubs"],
  calendar: ["days", "calendar", "timetable-plan", "exams"],
};

const TOAST_KEYS_BY_TYPE = {
  "notice.posted": "notices:live.posted",
  "assessment.posted": "assessments:live.posted",
  "assessment.received": "assessments:live.received",
  "assessment.commented": "assessments:live.commented",
  "club.posted": "clubs:live.posted",
  "club.decided": "clubs:live.decided",
  "calendar.changed": "notices:live.calendarChanged",
};

function getChangedResources(type) {
  // Anything may have changed while there was no connection.
  if (type === "ready") return ["me", ...Object.values(RESOURCES_BY_TOPIC).flat()];
  return RESOURCES_BY_TOPIC[type.split(".")[0]] ?? [];
}

function subscribeToMessages(push, role) {
  const staleResources = new Set();
  let refetchTimer = null;

  function refetchStaleResources() {
    staleResources.forEach((resource) => queryClient.invalidateQueries({ queryKey: [resource] }));
    staleResources.clear();
    refetchTimer = null;
  }

  const unsubscribe = push.onMessage(({ type, data }) => {
    getChangedResources(type).forEach((resource) => staleResources.add(resource));
    refetchTimer ??= setTimeout(refetchStaleResources, REFETCH_DELAY_MS);
    if (role === "student" && type in TOAST_KEYS_BY_TYPE) {
      const text = i18n.t(TOAST_KEYS_BY_TYPE[type], { title: data.title, context: data.status });
      showToast(text, "info");
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(refetchTimer);
  };
}

/** Keeps the school's data current while the app is open, and tells a student what is new. */
export function LiveEvents() {
  const { push } = useAdapters();
  const { role, schoolId, grade, className } = useCurrentUser() ?? {};
  const token = useSessionStore((session) => session.token);
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const shouldConnect = Boolean(schoolId && token) && isOnline && isInForeground;

  useEffect(() => subscribeToMessages(push, role), [push, role]);

  // The server fixes a stream's recipient when it opens, so a new token or class needs a new one.
  useEffect(
    () => (shouldConnect ? push.register() : undefined),
    [push, shouldConnect, token, schoolId, grade, className],
  );

  return null;
}
