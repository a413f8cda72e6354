import { MINUTES_PER_DAY, parseTime, toTimeString } from "./timeOfDay";

/**
 * @typedef {{no: number, start: string, end: string}} Period
 * @typedef {object} BellPattern
 * @property {string} firstBell
 * @property {number} periodCount
 * @property {number} periodMinutes
 * @property {number} breakMinutes
 * @property {number} lunchAfterPeriod
 * @property {number} lunchMinutes
 */

export const MAX_PERIOD_COUNT = 12;
export const MIN_LUNCH_MINUTES = 40;

// Exam breaks can be as long as a lunch, so a lunch must also begin in this window.
const LUNCH_WINDOW = { start: parseTime("11:00"), end: parseTime("14:00") };

/** @type {BellPattern} */
const FALLBACK_PATTERN = {
  firstBell: "09:00",
  periodCount: 8,
  periodMinutes: 50,
  breakMinutes: 10,
  lunchAfterPeriod: 4,
  lunchMinutes: 60,
};

const EXAM_PERIOD_COUNT = 3;
const EXAM_BREAK_MINUTES = 20;

/** @returns {Period[]} */
export function buildBellSchedule(pattern) {
  const periods = [];
  let startMinute = parseTime(pattern.firstBell);
  for (let no = 1; no <= pattern.periodCount; no += 1) {
    const endMinute = startMinute + pattern.periodMinutes;
    periods.push({ no, start: toTimeString(startMinute), end: toTimeString(endMinute) });
    const gapMinutes =
      no === pattern.lunchAfterPeriod ? pattern.lunchMinutes : pattern.breakMinutes;
    startMinute = endMinute + gapMinutes;
  }
  return periods;
}

/** Returns the periods that an exam day's editor starts from. */
export function buildExamBellSchedule(regularPeriods) {
  return buildBellSchedule({
    ...inferBellPattern(regularPeriods),
    periodCount: EXAM_PERIOD_COUNT,
    breakMinutes: EXAM_BREAK_MINUTES,
  });
}

function listGaps(periods) {
  return periods.slice(1).map((period, index) => ({
    afterPeriod: periods[index].no,
    start: periods[index].end,
    end: period.start,
    minutes: parseTime(period.start) - parseTime(periods[index].end),
  }));
}

/** Returns the longest midday gap `{afterPeriod, start, end, minutes}`, or null. */
export function findLunchBreak(periods) {
  const candidates = listGaps(periods).filter(
    (gap) =>
      gap.minutes >= MIN_LUNCH_MINUTES &&
      parseTime(gap.start) >= LUNCH_WINDOW.start &&
      parseTime(gap.start) <= LUNCH_WINDOW.end,
  );
  return candidates.sort((first, second) => second.minutes - first.minutes)[0] ?? null;
}

/**
 * Returns the pattern nearest to `periods`. It rebuilds them exactly only when they are regular.
 * @returns {BellPattern}
 */
export function inferBellPattern(periods) {
  if (periods.length === 0) {
    return FALLBACK_PATTERN;
  }
  const periodMinutes = parseTime(periods[0].end) - parseTime(periods[0].start);
  const lunchBreak = findLunchBreak(periods);
  const firstBreak = listGaps(periods).find(
    (gap) => gap.minutes >= 0 && gap.afterPeriod !== lunchBreak?.afterPeriod,
  );
  return {
    firstBell: periods[0].start,
    periodCount: periods.length,
    periodMinutes: periodMinutes > 0 ? periodMinutes : FALLBACK_PATTERN.periodMinutes,
    breakMinutes: firstBreak?.minutes ?? FALLBACK_PATTERN.breakMinutes,
    lunchAfterPeriod: lunchBreak?.afterPeriod ?? FALLBACK_PATTERN.lunchAfterPeriod,
    lunchMinutes: lunchBreak?.minutes ?? FALLBACK_PATTERN.lunchMinutes,
  };
}

/** Adds a period of the usual length after the last one, keeping the others as they are. */
export function appendPeriod(periods) {
  const { firstBell, periodMinutes, breakMinutes } = inferBellPattern(periods);
  const lastPeriod = periods.at(-1);
  const startMinute = lastPeriod ? parseTime(lastPeriod.end) + breakMinutes : parseTime(firstBell);
  const period = {
    no: (lastPeriod?.no ?? 0) + 1,
    start: toTimeString(startMinute),
    end: toTimeString(startMinute + periodMinutes),
  };
  return [...periods, period];
}

/** Moves one period to `start` and keeps its length, ending at 23:59 at the latest. */
export function movePeriod(period, start) {
  const periodMinutes = parseTime(period.end) - parseTime(period.start);
  const endMinute = Math.min(parseTime(start) + Math.max(periodMinutes, 0), MINUTES_PER_DAY - 1);
  return { ...period, start, end: toTimeString(endMinute) };
}

/**
 * Returns one error for each invalid period; an empty array means the schedule can be saved.
 * @returns {{no: number, reason: "endNotAfterStart" | "overlap", previous?: Period}[]}
 */
export function validateBellSchedule(periods) {
  return periods.flatMap((period, index) => {
    const previous = periods[index - 1];
    if (parseTime(period.end) <= parseTime(period.start)) {
      return [{ no: period.no, reason: "endNotAfterStart" }];
    }
    if (previous && parseTime(period.start) < parseTime(previous.end)) {
      return [{ no: period.no, reason: "overlap", previous }];
    }
    return [];
  });
}

export function areBellSchedulesEqual(firstPeriods, secondPeriods) {
  const serialize = (periods) => periods.map(({ no, start, end }) => [no, start, end]).join();
  return serialize(firstPeriods) === serialize(secondPeriods);
}

/** True when one pattern describes all of `periods`. */
export function isRegularBellSchedule(periods) {
  return areBellSchedulesEqual(periods, buildBellSchedule(inferBellPattern(periods)));
}
