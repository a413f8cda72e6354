import { apiClient } from "./apiClient";
import { enqueueWrite } from "./writeQueue";

/** @typedef {import("./schema").components["schemas"]} Schemas */

export const SUBMISSION_WRITE = "assessments.submit";

// The server counts the roster of every item, so the time grows with the page size.
const STAFF_PAGE_SIZE = 15;

/** @returns {Promise<Schemas["Page_StudentAssessment_"]>} */
export async function fetchAssessmentPage({ deadline, cursor, signal }) {
  return (await apiClient.get("/assessments", { params: { deadline, cursor }, signal })).data;
}

/** @returns {Promise<Schemas["StudentAssessment"]>} */
export async function fetchAssessment(id) {
  return (await apiClient.get(`/assessments/${id}`)).data;
}

export function enqueueSubmission({ id, title }, files) {
  return enqueueWrite({
    kind: SUBMISSION_WRITE,
    payload: { id },
    request: { method: "post", url: `/assessments/${id}/submission` },
    files,
    description: { key: "assessments:writes.submit", values: { title } },
    invalidates: [["assessments"]],
    replaceKey: id,
  });
}

/**
 * Returns the argument of the files adapter's `shareApiFile`.
 * @param {Schemas["SubmissionFileItem"]} file
 */
export function getSubmissionDownload({ id, name, mediaType }) {
  return { path: `/submission-files/${id}`, name, mimeType: mediaType };
}

export function getArchiveDownload({ id, title }) {
  // File systems allow 255 bytes, and a character takes up to four.
  const name = `${[...title].slice(0, 60).join("")}.zip`;
  return { path: `/staff/assessments/${id}/archive`, name, mimeType: "application/zip" };
}

/** @returns {Promise<Schemas["Page_StaffAssessment_"]>} */
export async function fetchStaffAssessmentPage({ deadline, isOwnOnly, cursor, signal }) {
  const params = { deadline, ownOnly: isOwnOnly, cursor, limit: STAFF_PAGE_SIZE };
  return (await apiClient.get("/staff/assessments", { params, signal })).data;
}

/** @returns {Promise<Schemas["StaffAssessment"]>} */
export async function fetchStaffAssessment(id) {
  return (await apiClient.get(`/staff/assessments/${id}`)).data;
}

/** @returns {Promise<Schemas["Page_AssessmentStudent_"]>} */
export async function fetchRosterPage({ id, status, cursor, signal }) {
  const params = { status, cursor };
  return (await apiClient.get(`/staff/assessments/${id}/students`, { params, signal })).data;
}

/** @returns {Promise<Schemas["AssessmentStudent"]>} */
export async function fetchSubmission(id) {
  return (await apiClient.get(`/staff/submissions/${id}`)).data;
}

export async function saveSubmissionComment(id, comment) {
  await apiClient.put(`/staff/submissions/${id}/comment`, { comment });
}

/** @param {Schemas["AssessmentInput"]} values */
export async function createAssessment(values, idempotencyKey) {
  const headers = { "Idempotency-Key": idempotencyKey };
  return (await apiClient.post("/staff/assessments", values, { headers })).data;
}

/** @param {Schemas["AssessmentInput"]} values */
export async function updateAssessment(id, values) {
  await apiClient.put(`/staff/assessments/${id}`, values);
}

export async function deleteAssessment(id) {
  await apiClient.delete(`/staff/assessments/${id}`);
}
