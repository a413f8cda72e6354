import { apiClient } from "./apiClient";
import { enqueueWrite } from "./writeQueue";

/** @typedef {import("./schema").components["schemas"]["FocusSessionResponse"]} FocusSession */

export const FOCUS_SESSIONS_KEY = ["focusSessions"];

/** @returns {Promise<{items: FocusSession[], nextCursor: string | null}>} */
export async function fetchFocusSessions({ cursor, signal }) {
  const { data } = await apiClient.get("/focus-sessions", { params: { cursor }, signal });
  return data;
}

/** @param {FocusSession} session */
export function saveFocusSession(session) {
  const { id, start, plannedMin, endedAt } = session;
  return enqueueWrite({
    kind: "focus.save",
    payload: session,
    request: { method: "put", url: `/focus-sessions/${id}`, data: { start, plannedMin, endedAt } },
    description: { key: "focus:writes.save", values: { count: plannedMin } },
    invalidates: [FOCUS_SESSIONS_KEY],
    replaceKey: id,
  });
}
