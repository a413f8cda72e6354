import { parseISO } from "date-fns/parseISO";
import { useEffect } from "react";

import { getChartStart } from "../../domain/focusSession";
import { fetchFocusSessions, FOCUS_SESSIONS_KEY } from "../../services/focus.service";
import { RUNNING_SESSION_KEY } from "../../services/focusTimer";
import { useUserValue } from "../../store/userValues.store";
import { usePendingWrites } from "../sync/useWrites";
import { usePagedQuery } from "../usePagedQuery";

const REDUCERS = {
  "focus.save": (sessions, saved) => [saved, ...sessions.filter(({ id }) => id !== saved.id)],
};

export function useRunningFocusSession() {
  return useUserValue(RUNNING_SESSION_KEY);
}

/** The ended sessions, newest first, loaded at least back to the start of the weekly chart. */
export function useFocusHistory(now) {
  const pagedQuery = usePagedQuery({ queryKey: FOCUS_SESSIONS_KEY, fetchPage: fetchFocusSessions });
  const query = usePendingWrites(pagedQuery, REDUCERS);
  const oldestSession = pagedQuery.data?.at(-1);
  const isWeekIncomplete =
    Boolean(oldestSession) && parseISO(oldestSession.start) >= getChartStart(now);

  useEffect(() => {
    if (isWeekIncomplete && !pagedQuery.isError) {
      pagedQuery.loadMore();
    }
  });

  return { ...query, data: query.data?.filter((session) => session.endedAt) };
}
