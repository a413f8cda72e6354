import { create } from "zustand";

import { createUserStorage } from "./storage";

/**
 * What a feature passes to `enqueueWrite`. It is plain JSON, so the queue can send and describe it
 * after a restart without loading the feature's code.
 * @typedef {object} Write
 * @property {string} kind Selects the reducer in `usePendingWrites`, for example "notes.rename".
 * @property {*} [payload] The reducer's input.
 * @property {{method: string, url: string, data?: *, params?: object}} request
 * @property {{key: string, values?: object}} [description] Translation shown in Unsent changes.
 * @property {Array<Array<*>>} [invalidates] Query keys to refetch once the server has the write.
 * @property {string} [replaceKey] A newer write with the same kind and key supersedes this one.
 * @property {boolean} [isSilent] Never shown, and dropped when refused: reading positions.
 * @property {object[]} [files] Makes the request multipart, with `request.data` as its fields.
 *
 * @typedef {Write & {
 *   id: string, sequence: number, createdAt: number, sentAt?: number, failureCount: number,
 *   status: "queued" | "sending" | "sent" | "failed", isDeferred: boolean,
 *   progress?: number, response?: *, error?: {status, code, message, details},
 * }} QueuedWrite
 */

/** The signed-in user's writes, oldest first. Each write is one storage entry. */
export const useWriteQueueStore = create(() => ({ userId: null, writes: [] }));

function storeWrite(userId, { progress, response, ...write }) {
  return createUserStorage(userId, "writes").setItem(write.id, write);
}

function updateWrites(userId, update) {
  useWriteQueueStore.setState((state) =>
    state.userId === userId ? { writes: update(state.writes) } : state,
  );
}

const compareSequence = (left, right) => left.sequence - right.sequence;

export function getWrites() {
  return useWriteQueueStore.getState().writes;
}

export function findWrite(id) {
  return getWrites().find((write) => write.id === id);
}

/** Whether the queue has a newer write with the same `kind` and `replaceKey`. */
export function isSuperseded({ kind, replaceKey, sequence }) {
  return (
    replaceKey !== undefined &&
    getWrites().some(
      (write) =>
        write.kind === kind && write.replaceKey === replaceKey && write.sequence > sequence,
    )
  );
}

export async function loadWrites(userId) {
  const entries = await createUserStorage(userId, "writes").entries();
  const writes = entries.map(([, write]) => write).sort(compareSequence);
  useWriteQueueStore.setState({ userId, writes });
}

export async function addWrite(userId, write) {
  await storeWrite(userId, write);
  updateWrites(userId, (writes) => [...writes, write].sort(compareSequence));
}

/** Changes memory only, so a write interrupted while "sending" is "queued" after a restart. */
export function patchWrite(id, changes) {
  useWriteQueueStore.setState(({ writes }) => ({
    writes: writes.map((write) => (write.id === id ? { ...write, ...changes } : write)),
  }));
}

export async function saveWrite(id, changes) {
  const write = findWrite(id);
  if (!write) return;
  patchWrite(id, changes);
  await storeWrite(useWriteQueueStore.getState().userId, { ...write, ...changes });
}

export async function removeWrite(id) {
  const { userId } = useWriteQueueStore.getState();
  updateWrites(userId, (writes) => writes.filter((write) => write.id !== id));
  await createUserStorage(userId, "writes").removeItem(id);
}
