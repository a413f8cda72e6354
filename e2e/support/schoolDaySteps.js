import { parseISO } from "date-fns/parseISO";

import { getWeekStart, shiftDate, toDateKey } from "../../src/domain/schoolCalendar";
import { combineDateAndTime } from "../../src/domain/timeOfDay";

const SEARCH_DAY_COUNT = 34;

export const NEW_STUDENT = { kind: "personal", joinsSchool: false, onboardingCompleted: false };
export const CLASS_STUDENT = { kind: "personal", joinsSchool: true, onboardingCompleted: true };
export const MANUAL_STUDENT = { kind: "personal", joinsSchool: false, onboardingCompleted: true };
// Unlike a personal account, it is not asked for a new class when the clock is set past 1 March.
export const SCHOOL_STUDENT = { kind: "school", joinsSchool: true, onboardingCompleted: true };

export function isOrdinaryDay(day) {
  return day.status.kind === "normal" && day.isPublished;
}

/** Returns the first seeded day from this week's Monday that `predicate` accepts. */
export async function findSeededDay(api, predicate) {
  const from = getWeekStart(toDateKey(new Date()));
  const { items } = await api.get(`/days?from=${from}&to=${shiftDate(from, SEARCH_DAY_COUNT)}`);
  return items.find(predicate);
}

/** Sets the phone's clock to `time` on that day, and returns the day. */
export async function setClockToSeededDay(app, predicate, time) {
  const day = await findSeededDay(app.api, predicate);
  await app.setClock(combineDateAndTime(parseISO(day.date), time));
  return day;
}

/** The visible grid cell of `period` on the weekday named `weekdayName`. */
export function getCell(app, weekdayName, period, role = "button") {
  const name = `${weekdayName} ${app.t("timetable:period", { period })},`;
  return app.page.getByRole(role, { name }).filter({ visible: true });
}

export async function addElective(app, name) {
  await app.getButton("timetable:electives.add").click();
  await app.getField("timetable:fields.subject").fill(name);
  await app.getButton("common:save").click();
}
