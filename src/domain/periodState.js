import { findLunchBreak } from "./bellSchedule";
import { parseTime } from "./timeOfDay";

/**
 * @typedef {object} PeriodState
 * @property {"beforeSchool" | "period" | "break" | "lunch" | "afterSchool"} kind
 * @property {import("./bellSchedule").Period | null} period The period in progress.
 * @property {string | null} start When the state began; null before and after school.
 * @property {string | null} end The next bell; null after school.
 */

/**
 * Locates `minuteOfDay` in a valid bell schedule. A period contains its start and excludes its end.
 * @returns {PeriodState}
 */
export function getPeriodState(periods, minuteOfDay) {
  const index = periods.findIndex((period) => minuteOfDay < parseTime(period.end));
  if (index === -1) {
    return { kind: "afterSchool", period: null, start: null, end: null };
  }

  const period = periods[index];
  if (minuteOfDay >= parseTime(period.start)) {
    return { kind: "period", period, start: period.start, end: period.end };
  }
  if (index === 0) {
    return { kind: "beforeSchool", period: null, start: null, end: period.start };
  }

  const previous = periods[index - 1];
  const kind = findLunchBreak(periods)?.afterPeriod === previous.no ? "lunch" : "break";
  return { kind, period: null, start: previous.end, end: period.start };
}
