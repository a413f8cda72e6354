import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["UploadResponse"]} Upload */

export const UPLOADS_QUERY_KEY = ["uploads"];
export const CREATE_UPLOAD = "uploads.create";
export const REMOVE_UPLOAD = "uploads.remove";

/** @returns {Promise<Upload[]>} unfinished uploads, and finished ones that were not dismissed */
export async function fetchActiveUploads({ signal }) {
  return (await apiClient.get("/uploads", { signal })).data.items;
}

/** @returns {Promise<Upload>} */
export async function fetchUpload(id, { signal }) {
  return (await apiClient.get(`/uploads/${encodeURIComponent(id)}`, { signal })).data;
}

/** @returns {Promise<Upload>} */
export async function retryUpload(id) {
  return (await apiClient.post(`/uploads/${id}/retry`)).data;
}

export function buildCreateUploadWrite({ id, subject, files }) {
  return {
    kind: CREATE_UPLOAD,
    payload: { id, subject },
    request: { method: "post", url: "/uploads", data: { id, subject } },
    files,
    description: {
      key: subject ? "uploads:writes.createInSubject" : "uploads:writes.create",
      values: { subject },
    },
    invalidates: [UPLOADS_QUERY_KEY],
  };
}

export function buildCancelUploadWrite(id) {
  return {
    kind: REMOVE_UPLOAD,
    payload: { id },
    request: { method: "delete", url: `/uploads/${id}` },
    description: { key: "uploads:writes.cancel" },
    invalidates: [[...UPLOADS_QUERY_KEY, "active"]],
  };
}

export function buildDismissUploadWrite(id) {
  return {
    kind: REMOVE_UPLOAD,
    payload: { id },
    request: { method: "post", url: `/uploads/${id}/dismiss` },
    replaceKey: id,
    isSilent: true,
  };
}
