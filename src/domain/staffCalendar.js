import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { isWeekend } from "date-fns/isWeekend";
import { nextMonday } from "date-fns/nextMonday";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";

import {
  getAcademicYear,
  getWeekStart,
  SCHOOL_WEEKDAYS,
  shiftDate,
  toDateKey,
} from "./schoolCalendar";

/**
 * @typedef {import("../services/schema").components["schemas"]} Schemas
 * @typedef {{grade: number | null, className: string | null, department: string | null}} Scope
 */

/** @type {Scope} */
export const WHOLE_SCHOOL = { grade: null, className: null, department: null };

const ENTRY_KIND_ORDER = ["holiday", "exam", "cancelledPeriods", "normal", "regular"];

/** Returns `dateKey`, or the following Monday if it is on a weekend. */
export function skipWeekend(dateKey) {
  const date = parseISO(dateKey);
  return isWeekend(date) ? toDateKey(nextMonday(date)) : dateKey;
}

export function isSameMonth(firstDateKey, secondDateKey) {
  return firstDateKey.slice(0, 7) === secondDateKey.slice(0, 7);
}

/** Returns the first weekday of the month that is `monthOffset` months from `dateKey`. */
export function getFirstWeekdayOfMonth(dateKey, monthOffset = 0) {
  return skipWeekend(toDateKey(addMonths(startOfMonth(parseISO(dateKey)), monthOffset)));
}

/** Returns Monday to Friday of every week that has a weekday in the month of `dateKey`. */
export function listMonthWeeks(dateKey) {
  const lastDate = toDateKey(endOfMonth(parseISO(dateKey)));
  const weeks = [];
  let monday = getWeekStart(getFirstWeekdayOfMonth(dateKey));
  while (monday <= lastDate) {
    weeks.push(SCHOOL_WEEKDAYS.map((weekday) => shiftDate(monday, weekday - 1)));
    monday = shiftDate(monday, 7);
  }
  return weeks;
}

/** Returns the last day of July in the first semester, and of February in the second. */
export function getSemesterEnd(dateKey) {
  const year = getAcademicYear(parseISO(dateKey));
  const firstSemesterEnd = `${year}-07-31`;
  return dateKey <= firstSemesterEnd ? firstSemesterEnd : shiftDate(`${year + 1}-03-01`, -1);
}

/** @returns {Scope} */
export function getScope({ grade, className, department }) {
  return { grade, className, department };
}

function isSameScope(first, second) {
  return Object.keys(WHOLE_SCHOOL).every((field) => first[field] === second[field]);
}

export function findStatus(statuses, { date, kind, ...scope }) {
  return statuses.find(
    (status) => status.date === date && status.kind === kind && isSameScope(status, scope),
  );
}

/** Returns the status that saving `status` replaces: a cancellation coexists with the other kinds. */
export function findReplacedStatus(statuses, status) {
  const isCancellation = ({ kind }) => kind === "cancelledPeriods";
  return statuses.find(
    (saved) =>
      saved.date === status.date &&
      isSameScope(saved, status) &&
      isCancellation(saved) === isCancellation(status),
  );
}

/** Returns the last of the consecutive weekdays on which `status` repeats under its label. */
export function findLastRepeatedDate(statuses, status) {
  const next = findStatus(statuses, { ...status, date: skipWeekend(shiftDate(status.date, 1)) });
  const isRepeated = next?.label === status.label && status.kind !== "cancelledPeriods";
  return isRepeated ? findLastRepeatedDate(statuses, next) : status.date;
}

/**
 * Returns what the calendar shows on `date`, most important first. An entry has either the
 * `status` that staff entered or the imported `event`.
 * @param {Schemas["CalendarRange"]} range
 */
export function listDayEntries(range, date) {
  const statuses = range.statuses.filter((status) => status.date === date);
  const events = range.events.filter((event) => event.date === date);
  const entries = [
    ...statuses.map((status) => ({ kind: status.kind, label: status.label, status })),
    ...events.map((event) => ({ kind: event.kind, label: event.name, event })),
  ];
  const getRank = ({ kind }) => ENTRY_KIND_ORDER.indexOf(kind);
  return entries.sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the sorted `periods` with `period` added or removed. */
export function togglePeriod(periods, period) {
  const others = periods.filter((candidate) => candidate !== period);
  return periods.includes(period) ? others : [...others, period].sort((a, b) => a - b);
}
