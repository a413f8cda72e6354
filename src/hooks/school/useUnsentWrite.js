import { useWrites } from "../sync/useWrites";

/** The newest queued, sending or failed write of `kind` for the record `id`, if any. */
export function useUnsentWrite(kind, id) {
  return useWrites(
    (write) => write.kind === kind && write.payload.id === id && write.status !== "sent",
  ).at(-1);
}
