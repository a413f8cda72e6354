import { onlineManager } from "@tanstack/react-query";

import { getAdapters } from "../device/adapterRegistry";
import { classifyFailure, getRetryDelayMs } from "../domain/retryPolicy";
import { selectCanUseApp, useSessionStore } from "../store/session.store";
import {
  getWrites,
  isSuperseded,
  patchWrite,
  removeWrite,
  saveWrite,
  useWriteQueueStore,
} from "../store/writeQueue.store";
import { apiClient } from "./apiClient";
import { createMultipartConfig } from "./multipart";
import { queryClient } from "./queryClient";

function canSend() {
  const session = useSessionStore.getState();
  const isOwnQueue = session.user?.id === useWriteQueueStore.getState().userId;
  return onlineManager.isOnline() && selectCanUseApp(session) && isOwnQueue;
}

async function sendRequest({ id, request, files }, signal) {
  const multipart = files && {
    ...(await createMultipartConfig({ fields: request.data, files })),
    onUploadProgress: ({ progress }) => patchWrite(id, { progress }),
  };
  const headers = { ...multipart?.headers, "Idempotency-Key": id };
  return (await apiClient.request({ ...request, ...multipart, headers, signal })).data;
}

async function refetchQueries(queryKey) {
  // A fetch that started before the write would otherwise count as newer than the write.
  await queryClient.cancelQueries({ queryKey, type: "active" });
  await queryClient.invalidateQueries({ queryKey });
}

export async function deleteWriteFiles({ files = [] }) {
  await Promise.all(files.map((file) => getAdapters().files.deleteStoredFile(file)));
}

async function recordSuccess(write, response) {
  const saved = saveWrite(write.id, { status: "sent", sentAt: Date.now(), response });
  write.invalidates?.forEach(refetchQueries);
  await saved;
  await deleteWriteFiles(write);
}

async function recordFailure(write, { status, code, message, details }) {
  // Retrying a superseded write would overwrite the newer value.
  if (write.isSilent || isSuperseded(write)) {
    await removeWrite(write.id);
    await deleteWriteFiles(write);
  } else {
    await saveWrite(write.id, { status: "failed", error: { status, code, message, details } });
  }
}

/** Sends the queued writes that `matchesWrite` selects, one at a time, oldest first. */
export function createWriteSender(matchesWrite) {
  let activeRequest = null;
  let retryTimer = null;
  let retryCount = 0;

  async function handleError(write, error) {
    const action = classifyFailure(error, write.failureCount);
    if (action === "fail") {
      await recordFailure(write, error);
      return;
    }
    if (canSend()) retryTimer = setTimeout(resume, getRetryDelayMs(error, retryCount++));
    const failureCount = write.failureCount + (action === "retry" ? 1 : 0);
    await saveWrite(write.id, { status: "queued", isDeferred: true, failureCount });
  }

  async function sendWrite(write, signal) {
    let response;
    patchWrite(write.id, { status: "sending", progress: 0 });
    try {
      response = await sendRequest(write, signal);
    } catch (error) {
      if (signal.aborted) patchWrite(write.id, { status: "queued" });
      else await handleError(write, error);
      return;
    }
    retryCount = 0;
    await recordSuccess(write, response);
  }

  async function sendNext() {
    if (activeRequest || !canSend()) return;
    const writes = getWrites().filter((entry) => entry.status === "queued" && matchesWrite(entry));
    if (writes.length === 0) return;
    if (retryTimer) {
      // The writes behind the one that backs off are delayed too, and their forms must not wait.
      writes
        .filter((entry) => !entry.isDeferred)
        .forEach((entry) => patchWrite(entry.id, { isDeferred: true }));
      return;
    }
    const [write] = writes;
    activeRequest = { writeId: write.id, controller: new AbortController() };
    try {
      await sendWrite(write, activeRequest.controller.signal);
    } finally {
      activeRequest = null;
      sendNext();
    }
  }

  function cancelBackoff() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  function resume() {
    cancelBackoff();
    sendNext();
  }

  function abortWrite(id) {
    if (activeRequest?.writeId === id) activeRequest.controller.abort();
  }

  function stop() {
    cancelBackoff();
    retryCount = 0;
    activeRequest?.controller.abort();
  }

  return { sendNext, resume, abortWrite, stop };
}
