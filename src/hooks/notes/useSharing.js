import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  createShareLink,
  fetchSharedNote,
  NOTE_CHANGE_KEYS,
  revokeShareLink,
  saveSharedNote,
} from "../../services/notes.service";

/** Sharing is not queued: the student must know at once whether the link exists. */
export function useShareLink(noteId) {
  const queryClient = useQueryClient();
  const onSuccess = () => queryClient.invalidateQueries({ queryKey: ["notes"] });

  return {
    creation: useMutation({ mutationFn: () => createShareLink(noteId), onSuccess }),
    revocation: useMutation({ mutationFn: () => revokeShareLink(noteId), onSuccess }),
  };
}

/** A shared note is never cached, so that a revocation applies the next time it is opened. */
export function useSharedNote(token) {
  return useQuery({
    queryKey: ["notes", "shared", token],
    queryFn: ({ signal }) => fetchSharedNote({ token, signal }),
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useSaveSharedNote(token) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => saveSharedNote(token),
    onSettled: () =>
      Promise.all(NOTE_CHANGE_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}
