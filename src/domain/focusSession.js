import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { clamp } from "date-fns/clamp";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";

const MS_PER_MINUTE = 60_000;
const CHART_DAY_COUNT = 7;

export function getPlannedEnd(session) {
  return addMinutes(parseISO(session.start), session.plannedMin);
}

/** Returns `session` ended at `now`, or at its planned end if the app was closed until later. */
export function endSessionAt(session, now) {
  const plannedEnd = getPlannedEnd(session);
  const endedAt = clamp(now, { start: parseISO(session.start), end: plannedEnd });
  const state = now >= plannedEnd ? "completed" : "abandoned";
  return { ...session, endedAt: endedAt.toISOString(), state };
}

/** Returns the whole minutes of an ended `session`, counting only those inside `interval`. */
export function getFocusedMinutes(session, interval = { start: 0, end: Infinity }) {
  const start = Math.max(parseISO(session.start), interval.start);
  const end = Math.min(parseISO(session.endedAt), interval.end);
  return Math.max(0, Math.round((end - start) / MS_PER_MINUTE));
}

export function getChartStart(now) {
  return addDays(startOfDay(now), 1 - CHART_DAY_COUNT);
}

/** Returns {date, minutes} for the seven days that end with `now`, splitting at midnight. */
export function sumWeekMinutes(endedSessions, now) {
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = addDays(getChartStart(now), index);
    const day = { start: date, end: addDays(date, 1) };
    const minutes = endedSessions.reduce(
      (sum, session) => sum + getFocusedMinutes(session, day),
      0,
    );
    return { date, minutes };
  });
}

/** Formats a duration as "m:ss" or "h:mm:ss", rounding up to whole seconds. */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}
