import { apiClient } from "./apiClient";
import { submitWrite } from "./writeQueue";

/** @typedef {import("./schema").components["schemas"]} Schemas */

export const APPLICATION_WRITE = "clubs.apply";

/** @returns {Promise<Schemas["Page_StudentClub_"]>} */
export async function fetchClubPage({ cursor, signal }) {
  return (await apiClient.get("/clubs", { params: { cursor }, signal })).data;
}

/** @returns {Promise<Schemas["StudentClub"]>} */
export async function fetchClub(id) {
  return (await apiClient.get(`/clubs/${id}`)).data;
}

export function submitApplication({ id, name }, note) {
  return submitWrite({
    kind: APPLICATION_WRITE,
    payload: { id, note },
    request: { method: "post", url: `/clubs/${id}/application`, data: { note } },
    description: { key: "clubs:writes.apply", values: { name } },
    invalidates: [["clubs"]],
    replaceKey: id,
  });
}

/** @returns {Promise<Schemas["Page_StaffClub_"]>} */
export async function fetchStaffClubPage({ cursor, signal }) {
  return (await apiClient.get("/staff/clubs", { params: { cursor }, signal })).data;
}

/** @returns {Promise<Schemas["StaffClub"]>} */
export async function fetchStaffClub(id) {
  return (await apiClient.get(`/staff/clubs/${id}`)).data;
}

/** @returns {Promise<Schemas["Page_ClubApplicant_"]>} */
export async function fetchApplicantPage({ id, status, cursor, signal }) {
  const params = { status, cursor };
  return (await apiClient.get(`/staff/clubs/${id}/applications`, { params, signal })).data;
}

/** @param {Schemas["ClubApplicationItem"]} application */
export async function decideApplication({ id, clubId }, status) {
  await apiClient.put(`/staff/clubs/${clubId}/applications/${id}`, { status });
}

/** @param {Schemas["ClubInput"]} values */
export async function createClub(values, idempotencyKey) {
  const headers = { "Idempotency-Key": idempotencyKey };
  return (await apiClient.post("/staff/clubs", values, { headers })).data;
}

/** @param {Schemas["ClubInput"]} values */
export async function updateClub(id, values) {
  await apiClient.put(`/staff/clubs/${id}`, values);
}

export async function deleteClub(id) {
  await apiClient.delete(`/staff/clubs/${id}`);
}
