import { useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { getQueuedUploadProgress, getServerUploadProgress } from "../../domain/uploadProgress";
import { queryClient } from "../../services/queryClient";
import {
  buildCancelUploadWrite,
  buildCreateUploadWrite,
  CREATE_UPLOAD,
  fetchActiveUploads,
  fetchUpload,
  REMOVE_UPLOAD,
  retryUpload,
  UPLOADS_QUERY_KEY,
} from "../../services/uploads.service";
import { discardWrite, enqueueWrite, submitWrite } from "../../services/writeQueue";
import { usePendingWrites, useWrites } from "../sync/useWrites";
import { useIsOnline } from "../useIsOnline";

const DETAIL_POLL_INTERVAL_MS = 1_000;
const LIST_POLL_INTERVAL_MS = 2_500;

const ACTIVE_UPLOAD_REDUCERS = {
  [REMOVE_UPLOAD]: (uploads, { id }) => uploads.filter((upload) => upload.id !== id),
};

const isProcessing = (upload) => upload.status === "queued" || upload.status === "processing";

/** Refetches the library whenever an upload in `uploads` becomes done. */
function useLibraryRefresh(uploads) {
  const noteIds = uploads.flatMap((upload) => upload.noteIds).join();

  useEffect(() => {
    if (noteIds) queryClient.invalidateQueries({ queryKey: ["notes"] });
  }, [noteIds]);
}

/**
 * The progress of queued uploads, then of those on the server whose result was not yet seen.
 * It also polls on an unfocused screen, so that new notes reach whichever list is showing.
 */
export function useActiveUploads() {
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: [...UPLOADS_QUERY_KEY, "active"],
    queryFn: fetchActiveUploads,
    refetchInterval: ({ state }) =>
      isOnline && Boolean(state.data?.some(isProcessing)) && LIST_POLL_INTERVAL_MS,
  });
  const { data: uploads = [] } = usePendingWrites(query, ACTIVE_UPLOAD_REDUCERS);
  const writes = useWrites(
    (write) =>
      write.kind === CREATE_UPLOAD &&
      (write.status !== "sent" || write.sentAt > query.dataUpdatedAt) &&
      !query.data?.some((upload) => upload.id === write.payload.id),
  );
  useLibraryRefresh(uploads);

  return [...writes.map(getQueuedUploadProgress), ...uploads.map(getServerUploadProgress)];
}

/** One upload: its queue entry `write` if this phone sent it, and `query` once the server has it. */
export function useUpload(id) {
  const isOnline = useIsOnline();
  const canPoll = useIsFocused() && isOnline;
  const [write] = useWrites((entry) => entry.kind === CREATE_UPLOAD && entry.payload.id === id);
  const query = useQuery({
    queryKey: [...UPLOADS_QUERY_KEY, "detail", id],
    queryFn: (context) => fetchUpload(id, context),
    enabled: !write || write.status === "sent",
    staleTime: 0,
    refetchInterval: ({ state }) => {
      const isSettled = state.data && !isProcessing(state.data) && !state.data.isPreparingQuestions;
      return canPoll && !isSettled && state.error?.status !== 404 && DETAIL_POLL_INTERVAL_MS;
    },
  });
  const upload = query.data;
  useLibraryRefresh(upload ? [upload] : []);

  const queuedProgress = write ? getQueuedUploadProgress(write) : null;
  return { write, query, progress: upload ? getServerUploadProgress(upload) : queuedProgress };
}

/** Queues `{subject, files}`; the mutation's result is the id of the new upload. */
export function useUploadCreation() {
  return useMutation({
    async mutationFn({ subject, files }) {
      const id = randomUUID();
      await enqueueWrite(buildCreateUploadWrite({ id, subject, files }));
      return id;
    },
  });
}

export function useUploadRetry(id) {
  return useMutation({
    mutationFn: () => retryUpload(id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UPLOADS_QUERY_KEY }),
  });
}

export function useUploadCancellation(id, write) {
  return useMutation({
    async mutationFn() {
      const isUnsent = write && write.status !== "sent";
      if (write) await discardWrite(write.id);
      // The server may have an unsent upload whose response was lost; if not, its 404 is expected.
      if (isUnsent) await enqueueWrite({ ...buildCancelUploadWrite(id), isSilent: true });
      else await submitWrite(buildCancelUploadWrite(id));
    },
  });
}
