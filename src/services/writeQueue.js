import { focusManager, onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { getAdapters } from "../device/adapterRegistry";
import {
  addWrite,
  findWrite,
  getWrites,
  isSuperseded,
  loadWrites,
  removeWrite,
  saveWrite,
  useWriteQueueStore,
} from "../store/writeQueue.store";
import { ApiError } from "./ApiError";
import { createWriteSender, deleteWriteFiles } from "./writeSender";

// A sent write is kept so that `usePendingWrites` can apply it to data cached before it.
const SENT_WRITE_RETENTION_MS = 7 * 24 * 60 * 60_000;
const SUBMIT_TIMEOUT_MS = 15_000;

// Files have their own sender so that a slow upload does not delay small edits.
const senders = [
  createWriteSender((write) => !write.files),
  createWriteSender((write) => Boolean(write.files)),
];

let lastSequence = 0;

/** Sends what is queued now, skipping any backoff. */
export function resumeWriteQueue() {
  senders.forEach((sender) => sender.resume());
}

export function stopWriteQueue() {
  senders.forEach((sender) => sender.stop());
}

onlineManager.subscribe((isOnline) => isOnline && resumeWriteQueue());
focusManager.subscribe((isFocused) => isFocused && resumeWriteQueue());

export async function openWriteQueue(userId) {
  stopWriteQueue();
  await loadWrites(userId);
  lastSequence = getWrites().at(-1)?.sequence ?? 0;
  const expiredWrites = getWrites().filter(
    (write) => write.status === "sent" && Date.now() - write.sentAt > SENT_WRITE_RETENTION_MS,
  );
  await Promise.all(expiredWrites.map((write) => discardWrite(write.id)));
}

async function storeWriteWithFiles(userId, write) {
  const storedFiles = [];
  try {
    for (const file of write.files ?? []) {
      storedFiles.push(await getAdapters().files.storeFile(file));
    }
    await addWrite(userId, write.files ? { ...write, files: storedFiles } : write);
  } catch (error) {
    await deleteWriteFiles({ files: storedFiles });
    throw error;
  }
}

/**
 * Stores a write and sends it when possible. Resolves to its id once it is stored.
 * @param {import("../store/writeQueue.store").Write} write
 */
export async function enqueueWrite(write) {
  const { userId } = useWriteQueueStore.getState();
  const queuedWrite = {
    ...write,
    id: randomUUID(),
    sequence: ++lastSequence,
    createdAt: Date.now(),
    status: "queued",
    failureCount: 0,
    isDeferred: !onlineManager.isOnline(),
  };
  await storeWriteWithFiles(userId, queuedWrite);
  const supersededWrites = getWrites().filter(
    (entry) => entry.status !== "sending" && isSuperseded(entry),
  );
  await Promise.all(supersededWrites.map((entry) => discardWrite(entry.id)));
  senders.forEach((sender) => sender.sendNext());
  return queuedWrite.id;
}

function isSettledOrDeferred(id) {
  const write = findWrite(id);
  if (!write || write.status === "sent" || write.status === "failed") return true;
  return !onlineManager.isOnline() || (write.status === "queued" && write.isDeferred);
}

function waitForWrite(id) {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, SUBMIT_TIMEOUT_MS);
    const unsubscribe = useWriteQueueStore.subscribe(() => isSettledOrDeferred(id) && finish());
    function finish() {
      clearTimeout(timer);
      unsubscribe();
      resolve(findWrite(id));
    }
    if (isSettledOrDeferred(id)) finish();
  });
}

/**
 * `enqueueWrite` for a form that shows the outcome. Resolves to `{id, isSent, response}`, where
 * `isSent` is false if the write stays queued. A refusal rejects and leaves nothing in the queue.
 */
export async function submitWrite(write) {
  const id = await enqueueWrite(write);
  const result = await waitForWrite(id);
  if (result?.status === "failed") {
    await discardWrite(id);
    throw new ApiError(result.error);
  }
  return { id, isSent: result?.status === "sent", response: result?.response };
}

export async function retryWrite(id) {
  if (findWrite(id)?.status === "failed") {
    await saveWrite(id, { status: "queued", failureCount: 0, error: undefined });
  }
  resumeWriteQueue();
}

/** Retries a failed write without the file that the server refused. */
export async function retryWriteWithoutFile(id, fileIndex) {
  const { files } = findWrite(id);
  await saveWrite(id, { files: files.filter((_, index) => index !== fileIndex) });
  await deleteWriteFiles({ files: [files[fileIndex]] });
  await retryWrite(id);
}

/** Removes a write and its files, aborting its request if one is in flight. */
export async function discardWrite(id) {
  const write = findWrite(id);
  if (!write) return;
  senders.forEach((sender) => sender.abortWrite(id));
  await removeWrite(id);
  await deleteWriteFiles(write);
}

/** Unsent writes stay in storage for the user's next sign-in unless `discardUnsent` is set. */
export async function closeWriteQueue({ discardUnsent }) {
  stopWriteQueue();
  const obsoleteWrites = getWrites().filter((write) => discardUnsent || write.status === "sent");
  await Promise.all(obsoleteWrites.map((write) => discardWrite(write.id)));
  useWriteQueueStore.setState({ userId: null, writes: [] });
}
