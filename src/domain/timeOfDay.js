import { getHours } from "date-fns/getHours";
import { getMinutes } from "date-fns/getMinutes";
import { set } from "date-fns/set";
import { startOfDay } from "date-fns/startOfDay";

export const MINUTES_PER_DAY = 24 * 60;

/** Converts a wall-clock time ("HH:mm") to minutes since midnight. */
export function parseTime(time) {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 60 + minutes;
}

/** Converts minutes since midnight to "HH:mm", wrapping past midnight. */
export function toTimeString(minuteOfDay) {
  const wrappedMinute = minuteOfDay % MINUTES_PER_DAY;
  return [Math.floor(wrappedMinute / 60), wrappedMinute % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

export function getMinuteOfDay(date) {
  return getHours(date) * 60 + getMinutes(date);
}

/** Returns the local instant at which the wall clock shows `time` on `date`. */
export function combineDateAndTime(date, time) {
  return set(startOfDay(date), { minutes: parseTime(time) });
}
