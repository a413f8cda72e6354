import {
  addDays,
  addWeeks,
  getMonth,
  getYear,
  isWeekend,
  lightFormat,
  startOfISOWeek,
} from "date-fns";

const MARCH_MONTH_INDEX = 2;

/** ISO weekday numbers, Monday to Friday. */
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

/** Returns the local calendar date in the API's form, "yyyy-MM-dd". */
export function toDateKey(date) {
  return lightFormat(date, "yyyy-MM-dd");
}

/** Returns the Monday of the week to show first: on a weekend, the coming one. */
export function getSchoolWeekStart(date) {
  const weekStart = startOfISOWeek(date);
  return isWeekend(date) ? addWeeks(weekStart, 1) : weekStart;
}

export function getWeekdayDate(weekStart, weekday) {
  return addDays(weekStart, weekday - 1);
}

/** The Korean academic year runs from 1 March to the end of February. */
export function getAcademicYear(date) {
  return getMonth(date) < MARCH_MONTH_INDEX ? getYear(date) - 1 : getYear(date);
}
