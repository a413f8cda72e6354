import { apiClient } from "./apiClient";
import { createMultipartConfig } from "./multipart";

/** @typedef {import("./schema").components["schemas"]["ThreadResponse"]} Thread */
/** @typedef {import("./schema").components["schemas"]["ThreadContextResponse"]} ThreadContext */
/** @typedef {import("./schema").components["schemas"]["MessageResponse"]} Message */

// The server may call the model twice, for up to 45 s each, after it has received the photo.
const REPLY_TIMEOUT_MS = 120_000;

const getThreadPath = (threadId) => `/threads/${encodeURIComponent(threadId)}`;

export function getMessageImagePath(threadId, messageId) {
  return `${getThreadPath(threadId)}/messages/${messageId}/image`;
}

/** @returns {Promise<{items: Thread[], nextCursor: string | null}>} */
export async function fetchThreads({ cursor, signal }) {
  return (await apiClient.get("/threads", { params: { cursor }, signal })).data;
}

/** @returns {Promise<Thread>} */
export async function fetchThread(threadId, { signal }) {
  return (await apiClient.get(getThreadPath(threadId), { signal })).data;
}

/** @returns {Promise<ThreadContext>} */
export async function fetchThreadContext({ noteId, questionId }, { signal }) {
  return (await apiClient.get("/threads/context", { params: { noteId, questionId }, signal })).data;
}

/**
 * @param {import("./schema").components["schemas"]["ThreadCreate"]} body
 * @returns {Promise<Thread>}
 */
export async function createThread(body) {
  return (await apiClient.post("/threads", body)).data;
}

export async function deleteThread(threadId) {
  await apiClient.delete(getThreadPath(threadId));
}

/** @returns {Promise<{items: Message[], nextCursor: string | null}>} newest first */
export async function fetchMessages(threadId, { cursor, signal }) {
  const path = `${getThreadPath(threadId)}/messages`;
  return (await apiClient.get(path, { params: { cursor }, signal })).data;
}

/** @returns {Promise<Message>} the tutor's reply; sending the same `id` again duplicates nothing */
export async function sendMessage(threadId, { id, text, photo }) {
  const multipartConfig = await createMultipartConfig({
    fields: { id, text },
    files: photo ? [photo] : [],
    fileField: "image",
  });
  const response = await apiClient.request({
    ...multipartConfig,
    method: "post",
    url: `${getThreadPath(threadId)}/messages`,
    timeout: REPLY_TIMEOUT_MS,
  });
  return response.data;
}
