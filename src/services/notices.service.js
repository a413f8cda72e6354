import { apiClient } from "./apiClient";
import { enqueueWrite } from "./writeQueue";

/** @typedef {import("./schema").components["schemas"]} Schemas */

export const NOTICE_READ_WRITE = "notices.read";

/** @returns {Promise<Schemas["Page_NoticeItem_"]>} */
export async function fetchNoticePage({ searchText, isUnreadOnly, cursor, signal }) {
  const params = { q: searchText || undefined, unreadOnly: isUnreadOnly || undefined, cursor };
  return (await apiClient.get("/notices", { params, signal })).data;
}

/** @returns {Promise<Schemas["NoticeItem"]>} */
export async function fetchNotice(id) {
  return (await apiClient.get(`/notices/${id}`)).data;
}

/** @returns {Promise<string[]>} */
export async function fetchUnreadNoticeIds() {
  return (await apiClient.get("/notices/unread")).data.noticeIds;
}

export function markNoticeRead(id) {
  return enqueueWrite({
    kind: NOTICE_READ_WRITE,
    payload: { id },
    request: { method: "put", url: `/notices/${id}/read` },
    replaceKey: id,
    isSilent: true,
  });
}

/** @returns {Promise<Schemas["NoticeReadership"]>} */
export async function fetchNoticeReadership(id) {
  return (await apiClient.get(`/staff/notices/${id}/readership`)).data;
}

/** @param {Schemas["NoticeInput"]} values */
export async function createNotice(values, idempotencyKey) {
  const headers = { "Idempotency-Key": idempotencyKey };
  return (await apiClient.post("/staff/notices", values, { headers })).data;
}

/** @param {Schemas["NoticeInput"]} values */
export async function updateNotice(id, values) {
  await apiClient.put(`/staff/notices/${id}`, values);
}

export async function setNoticePinned(id, isPinned) {
  await apiClient.put(`/staff/notices/${id}/pin`, { isPinned });
}

export async function deleteNotice(id) {
  await apiClient.delete(`/staff/notices/${id}`);
}
