import { i18n } from "../i18n";
import { formatDate } from "../i18n/format";
import { apiClient } from "./apiClient";
import { enqueueWrite } from "./writeQueue";

/** @typedef {import("./schema").components["schemas"]} Schemas */

export const PLAN_QUERY_KEY = ["timetable-plan"];

/** @returns {Promise<Schemas["Day"][]>} Every date from `from` to `to`, inclusive. */
export async function fetchDays(from, to) {
  return (await apiClient.get("/days", { params: { from, to } })).data.items;
}

/** @returns {Promise<Schemas["TimetablePlan"]>} */
export async function fetchTimetablePlan() {
  return (await apiClient.get("/timetable-plan")).data;
}

/** @returns {Promise<Schemas["ElectiveSuggestion"][]>} */
export async function fetchElectiveSuggestions() {
  return (await apiClient.get("/elective-suggestions")).data.items;
}

function enqueuePlanWrite(name, { payload, request, descriptionKey = name, values }) {
  return enqueueWrite({
    kind: `timetable.${name}`,
    payload,
    request,
    description: { key: `timetable:writes.${descriptionKey}`, values },
    invalidates: [PLAN_QUERY_KEY],
  });
}

/** Sends only the edited cells, so that edits of other cells on another phone are kept. */
export function saveOverrides(overrides) {
  const [{ weekday, period }] = overrides;
  return enqueuePlanWrite("saveOverrides", {
    payload: overrides,
    request: { method: "put", url: "/overrides", data: { overrides } },
    descriptionKey: overrides.length === 1 ? "saveCell" : "saveOverrides",
    values: { count: overrides.length, weekday: i18n.t(`timetable:weekdays.${weekday}`), period },
  });
}

export function saveElective({ id, name, room }) {
  return enqueuePlanWrite("saveElective", {
    payload: { id, name, room },
    request: { method: "put", url: `/electives/${id}`, data: { name, room } },
    values: { name },
  });
}

export function deleteElective({ id, name }) {
  return enqueuePlanWrite("deleteElective", {
    payload: id,
    request: { method: "delete", url: `/electives/${id}` },
    values: { name },
  });
}

export function saveBellSchedule(periods) {
  return enqueuePlanWrite("saveBellSchedule", {
    payload: periods,
    request: { method: "put", url: "/bell-schedule", data: { periods } },
  });
}

export function deleteBellSchedule() {
  return enqueuePlanWrite("deleteBellSchedule", {
    request: { method: "delete", url: "/bell-schedule" },
  });
}

export function saveDayStatus({ date, ...dayStatus }) {
  return enqueuePlanWrite("saveDayStatus", {
    payload: { date, ...dayStatus },
    request: { method: "put", url: `/day-statuses/${date}`, data: dayStatus },
    values: { date: formatDate(date) },
  });
}

export function deleteDayStatus(date) {
  return enqueuePlanWrite("deleteDayStatus", {
    payload: date,
    request: { method: "delete", url: `/day-statuses/${date}` },
    values: { date: formatDate(date) },
  });
}

export function saveCancellation({ date, period }) {
  return enqueuePlanWrite("saveCancellation", {
    payload: { date, period },
    request: { method: "put", url: `/cancellations/${date}/${period}` },
    values: { date: formatDate(date), period },
  });
}

export function deleteCancellation({ date, period }) {
  return enqueuePlanWrite("deleteCancellation", {
    payload: { date, period },
    request: { method: "delete", url: `/cancellations/${date}/${period}` },
    values: { date: formatDate(date), period },
  });
}

export function reviewElectives(keepElectives) {
  return enqueuePlanWrite("reviewElectives", {
    payload: keepElectives,
    request: { method: "post", url: "/timetable-plan/review", data: { keepElectives } },
  });
}
