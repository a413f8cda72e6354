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
const FRESH_QUERY_AGE_MS = 5000;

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

const LIVE_RESOURCES = ["me", ...Object.values(RESOURCES_BY_TOPIC).flat()];

/** Skips the queries that a launch or a return to the foreground has already refetched. */
function refetchQueriesOlderThan(time) {
  queryClient.invalidateQueries({
    predicate: ({ queryKey, state }) =>
      LIVE_RESOURCES.includes(queryKey[0]) &&
      state.fetchStatus === "idle" &&
      state.dataUpdatedAt < time,
  });
}

function subscribeToMessages(push, role) {
  const staleResources = new Set();
  let refetchTimer = null;
  let hasConnected = false;

  function refetchStaleResources() {
    staleResources.forEach((resource) => queryClient.invalidateQueries({ queryKey: [resource] }));
    staleResources.clear();
    refetchTimer = null;
  }

  function scheduleRefetch(resources = []) {
    resources.forEach((resource) => staleResources.add(resource));
    refetchTimer ??= setTimeout(refetchStaleResources, REFETCH_DELAY_MS);
  }

  function handleMessage({ type, data }) {
    // Events are not replayed, so anything may have changed while there was no connection.
    if (type !== "ready") scheduleRefetch(RESOURCES_BY_TOPIC[type.split(".")[0]]);
    else if (hasConnected) scheduleRefetch(LIVE_RESOURCES);
    else refetchQueriesOlderThan(Date.now() - FRESH_QUERY_AGE_MS);
    hasConnected = true;

    if (role === "student" && type in TOAST_KEYS_BY_TYPE) {
      const text = i18n.t(TOAST_KEYS_BY_TYPE[type], { title: data.title, context: data.status });
      showToast(text, "info");
    }
  }

  const unsubscribe = push.onMessage(handleMessage);
  const unregister = push.register();
  return () => {
    unregister();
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

  // The server fixes a stream's recipient when it opens, so a new token or class needs a new one.
  useEffect(
    () => (shouldConnect ? subscribeToMessages(push, role) : undefined),
    [push, role, shouldConnect, token, schoolId, grade, className],
  );

  return null;
}
