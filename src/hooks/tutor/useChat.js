import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { mergeMessages } from "../../domain/chat";
import { createThread, sendMessage } from "../../services/tutor.service";
import {
  getThreadKey,
  THREAD_LIST_KEY,
  useMessages,
  useThread,
  useThreadContext,
} from "./useThreads";

/** One thread's state. With `newThread` (its links), the first message creates the thread. */
export function useChat(threadId, newThread) {
  const queryClient = useQueryClient();
  const [isCreated, setIsCreated] = useState(!newThread);
  const [localMessages, setLocalMessages] = useState([]);
  const threadQuery = useThread(threadId, { enabled: isCreated });
  const messagesQuery = useMessages(threadId, { enabled: isCreated });
  const contextQuery = useThreadContext(newThread);
  const appendLocalMessage = (message) => setLocalMessages((current) => [...current, message]);

  const mutationKey = [...getThreadKey(threadId), "send"];
  const mutation = useMutation({
    mutationKey,
    async mutationFn(message) {
      if (!isCreated) {
        await createThread({ id: threadId, ...newThread });
        setIsCreated(true);
      }
      return sendMessage(threadId, message);
    },
    onSuccess: appendLocalMessage,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: THREAD_LIST_KEY });
      queryClient.invalidateQueries({ queryKey: getThreadKey(threadId) });
    },
  });
  // Read from the cache, so that a reply still shows as pending after leaving and coming back.
  const [pendingMessageId] = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables.id,
  });

  return {
    isCreated,
    thread: threadQuery.data ?? { ...newThread, ...contextQuery.data },
    messagesQuery,
    messages: mergeMessages(messagesQuery.data ?? [], localMessages),
    pendingMessageId,
    getError: (messageId) => (mutation.variables?.id === messageId ? mutation.error : null),
    send({ text, photo }) {
      const message = { id: randomUUID(), role: "user", text, photo };
      appendLocalMessage(message);
      mutation.mutate(message);
    },
    resend: mutation.mutate,
    discard: (messageId) =>
      setLocalMessages((current) => current.filter((message) => message.id !== messageId)),
  };
}
