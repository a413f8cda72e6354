import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { set } from "date-fns/set";

const DEFAULT_DAY_COUNT = 7;

/** For display only: the server's clock decides whether a deadline was met. */
export function hasDeadlinePassed(deadline, now) {
  return now > new Date(deadline);
}

export function countDaysUntil(deadline, now) {
  return differenceInCalendarDays(new Date(deadline), now);
}

export function getDefaultDeadline(now) {
  return moveToEndOfMinute(set(addDays(now, DEFAULT_DAY_COUNT), { hours: 23, minutes: 59 }));
}

/** A deadline shown as 23:59 lasts until the clock shows 00:00. */
export function moveToEndOfMinute(date) {
  return set(date, { seconds: 59, milliseconds: 999 });
}

/** Returns "open", "full" or "closed". */
export function getClubAvailability({ deadline, capacity, acceptedCount }, now) {
  if (acceptedCount >= capacity) return "full";
  return hasDeadlinePassed(deadline, now) ? "closed" : "open";
}
