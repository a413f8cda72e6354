import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useAdapters } from "../../device/AdapterContext";
import { removeCachedQueries } from "../../services/queryClient";
import {
  deleteThread,
  fetchMessages,
  fetchThread,
  fetchThreadContext,
  fetchThreads,
} from "../../services/tutor.service";
import { usePagedQuery } from "../usePagedQuery";

export const THREAD_LIST_KEY = ["threads", "list"];

export const getThreadKey = (threadId) => ["threads", "detail", threadId];

export function useThreads() {
  return usePagedQuery({ queryKey: THREAD_LIST_KEY, fetchPage: fetchThreads });
}

export function useThread(threadId, { enabled }) {
  return useQuery({
    queryKey: getThreadKey(threadId),
    queryFn: (context) => fetchThread(threadId, context),
    enabled,
  });
}

export function useMessages(threadId, { enabled }) {
  return usePagedQuery({
    queryKey: [...getThreadKey(threadId), "messages"],
    fetchPage: (page) => fetchMessages(threadId, page),
    enabled,
  });
}

/** The note's title and the question's text for a thread that has no message yet. */
export function useThreadContext({ noteId, questionId } = {}) {
  return useQuery({
    queryKey: ["threads", "context", noteId, questionId],
    queryFn: (context) => fetchThreadContext({ noteId, questionId }, context),
    enabled: Boolean(noteId || questionId),
    meta: { persist: false },
  });
}

export function useDeleteThread() {
  const queryClient = useQueryClient();
  const { images } = useAdapters();

  return useMutation({
    mutationFn: deleteThread,
    async onSuccess(_response, threadId) {
      await queryClient.invalidateQueries({ queryKey: THREAD_LIST_KEY });
      await Promise.all([removeCachedQueries(getThreadKey(threadId)), images.clearCache()]);
    },
  });
}
