import { apiClient } from "./apiClient";
import { createMultipartConfig } from "./multipart";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const IMPORT_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas["SchoolClassList"]>} */
export async function fetchCalendarClasses() {
  return (await apiClient.get("/calendar/classes")).data;
}

/**
 * @param {{from: string, to: string, grade?: number, className?: string, department?: string}} params
 * @returns {Promise<Schemas["CalendarRange"]>}
 */
export async function fetchCalendarRange(params) {
  return (await apiClient.get("/calendar/days", { params })).data;
}

/** @returns {Promise<Schemas["SchoolBellSchedule"]>} */
export async function fetchSchoolBells() {
  return (await apiClient.get("/calendar/bell-schedule")).data;
}

export async function saveSchoolBells(periods) {
  await apiClient.put("/calendar/bell-schedule", { periods });
}

/** @param {Schemas["DayStatusInput"]} status */
export async function saveSchoolStatus(status) {
  await apiClient.put("/calendar/statuses", status);
}

export async function deleteSchoolStatus({ from, to, kind, grade, className, department }) {
  const params = { from, to, kind, grade, className, department };
  await apiClient.delete("/calendar/statuses", { params });
}

/** @param {Schemas["LessonInput"]} lesson */
export async function saveClassLesson(lesson) {
  await apiClient.put("/calendar/lessons", lesson);
}

/** @param {Omit<Schemas["LessonInput"], "subject" | "room">} series */
export async function deleteClassLesson(series) {
  await apiClient.delete("/calendar/lessons", { params: series });
}

/** @param {Schemas["MealInput"] & {date: string, type: string}} meal */
export async function saveSchoolMeal({ date, type, ...meal }) {
  await apiClient.put(`/calendar/meals/${date}/${type}`, meal);
}

export async function deleteSchoolMeal({ date, type }) {
  await apiClient.delete(`/calendar/meals/${date}/${type}`);
}

/** @returns {Promise<Schemas["ImportSummary"]>} */
export async function importSchoolFile(file) {
  const response = await apiClient.request({
    method: "post",
    url: "/calendar/imports",
    ...(await createMultipartConfig({ files: [file], fileField: "file" })),
    timeout: IMPORT_TIMEOUT_MS,
  });
  return response.data;
}
