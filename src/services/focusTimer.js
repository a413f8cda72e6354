import { randomUUID } from "expo-crypto";

import { getAdapters } from "../device/adapterRegistry";
import { endSessionAt, getPlannedEnd } from "../domain/focusSession";
import { i18n } from "../i18n";
import { formatDate } from "../i18n/format";
import { getUserValue, setUserValue } from "../store/userValues.store";
import { saveFocusSession } from "./focus.service";

export const RUNNING_SESSION_KEY = "focus.runningSession";

/** Shields the chosen apps for `plannedMin`. If that fails, nothing stays blocked or recorded. */
export async function startFocusSession(plannedMin) {
  const { clock, focusLock } = getAdapters();
  const startsAt = clock.getNow();
  const session = {
    id: randomUUID(),
    start: startsAt.toISOString(),
    plannedMin,
    endedAt: null,
    state: "running",
  };
  const endsAt = getPlannedEnd(session);
  const texts = {
    title: i18n.t("focus:shield.title"),
    message: i18n.t("focus:shield.message", { time: formatDate(endsAt, "time") }),
    buttonLabel: i18n.t("close"),
  };
  try {
    await focusLock.startShield({ sessionId: session.id, startsAt, endsAt, texts });
    await setUserValue(RUNNING_SESSION_KEY, session);
    await saveFocusSession(session);
  } catch (error) {
    await focusLock.stopShield(session.id);
    await setUserValue(RUNNING_SESSION_KEY, undefined);
    throw error;
  }
}

/** Lifts the shield and records the running session. Resolves to it, or to null if none runs. */
export async function endFocusSession() {
  const { clock, focusLock } = getAdapters();
  const runningSession = getUserValue(RUNNING_SESSION_KEY);
  if (!runningSession) {
    return null;
  }
  const session = endSessionAt(runningSession, clock.getNow());
  await focusLock.stopShield(session.id);
  await saveFocusSession(session);
  await setUserValue(RUNNING_SESSION_KEY, undefined);
  return session;
}
