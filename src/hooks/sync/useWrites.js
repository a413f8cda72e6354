import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { useWriteQueueStore } from "../../store/writeQueue.store";

/** The user's writes that match `predicate`, oldest first, recently sent ones included. */
export function useWrites(predicate) {
  return useWriteQueueStore(useShallow((state) => state.writes.filter(predicate)));
}

/** The changes that the user should know have not reached the server. */
export function useUnsentWrites() {
  return useWrites((write) => write.status !== "sent" && !write.isSilent);
}

/**
 * Returns `query` with the writes that its data does not yet contain applied to `data`.
 * The cache holds only server data, so a refetch cannot hide a queued edit, and a failed or
 * discarded write is rolled back by no longer being applied.
 *
 * `reducers` maps a write's kind to `(data, payload, write) => data`. A reducer must be
 * idempotent: a refetch can contain a write whose response has not arrived.
 */
export function usePendingWrites(query, reducers) {
  const { data: serverData, dataUpdatedAt } = query;
  const writes = useWrites(
    (write) =>
      write.kind in reducers &&
      (write.status === "sent" ? write.sentAt > dataUpdatedAt : write.status !== "failed"),
  );
  const data = useMemo(
    () =>
      serverData === undefined
        ? undefined
        : writes.reduce(
            (result, write) => reducers[write.kind](result, write.payload, write),
            serverData,
          ),
    [serverData, writes, reducers],
  );
  return { ...query, data };
}
