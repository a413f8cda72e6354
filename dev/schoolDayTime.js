import { isWeekend } from "date-fns/isWeekend";
import { nextMonday } from "date-fns/nextMonday";
import { parse } from "date-fns/parse";

/** Today at `time` ("HH:mm"), or the next Monday at that time during a weekend. */
export function getSchoolDayTime(time) {
  const today = new Date();
  return parse(time, "HH:mm", isWeekend(today) ? nextMonday(today) : today);
}
