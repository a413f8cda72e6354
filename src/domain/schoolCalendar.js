import { addDays } from "date-fns/addDays";
import { getMonth } from "date-fns/getMonth";
import { getYear } from "date-fns/getYear";
import { isWeekend } from "date-fns/isWeekend";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

const MARCH_MONTH_INDEX = 2;

/** ISO weekday numbers, Monday to Friday. */
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

/** Returns the local calendar date in the API's form, "yyyy-MM-dd". */
export function toDateKey(date) {
  return lightFormat(date, "yyyy-MM-dd");
}

export function shiftDate(dateKey, dayCount) {
  return toDateKey(addDays(parseISO(dateKey), dayCount));
}

export function getWeekStart(dateKey) {
  return toDateKey(startOfISOWeek(parseISO(dateKey)));
}

/** Returns the Monday of the week to show first: on a weekend, the coming one. */
export function getSchoolWeekStart(dateKey) {
  return shiftDate(getWeekStart(dateKey), isWeekend(parseISO(dateKey)) ? 7 : 0);
}

/** The Korean academic year runs from 1 March to the end of February. */
export function getAcademicYear(date) {
  return getMonth(date) < MARCH_MONTH_INDEX ? getYear(date) - 1 : getYear(date);
}

/**
 * True when a personal account's class is from an earlier academic year or lacks its department.
 * Staff choose the class of a school account.
 */
export function needsClassSelection(user, plan, dateKey) {
  if (user.accountType !== "personal" || user.schoolId === null) {
    return false;
  }
  return user.academicYear < getAcademicYear(parseISO(dateKey)) || Boolean(plan?.needsDepartment);
}
