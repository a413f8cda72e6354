import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import {
  BOOKMARK_REDUCERS,
  createNoteListReducers,
  LIBRARY_REDUCERS,
  NOTE_REDUCERS,
} from "../../domain/noteWrites";
import {
  fetchBookmarks,
  fetchLibrary,
  fetchNote,
  fetchNotes,
  fetchUnits,
  getNoteKey,
  searchNotes,
} from "../../services/notes.service";
import { usePendingWrites } from "../sync/useWrites";
import { usePagedQuery } from "../usePagedQuery";

export function useLibrary() {
  const query = useQuery({ queryKey: ["notes", "library"], queryFn: fetchLibrary });
  return usePendingWrites(query, LIBRARY_REDUCERS);
}

export function useUnits(subject) {
  return usePagedQuery({
    queryKey: ["notes", "units", subject],
    fetchPage: (page) => fetchUnits({ subject, ...page }),
    enabled: subject !== undefined,
  });
}

function getSubjectNotesOptions(subject) {
  return {
    queryKey: ["notes", "list", subject],
    fetchPage: (page) => fetchNotes({ subject, ...page }),
  };
}

export function useSubjectNotes(subject) {
  const reducers = useMemo(() => createNoteListReducers(subject), [subject]);
  return usePendingWrites(usePagedQuery(getSubjectNotesOptions(subject)), reducers);
}

/** Caches the subject's list, so that a note opened from elsewhere can be found offline. */
export function usePrefetchSubjectNotes(subject) {
  usePagedQuery({ ...getSubjectNotesOptions(subject), notifyOnChangeProps: [] });
}

/** `data` is null for a deleted note. */
export function useNote(noteId) {
  const query = useQuery({
    queryKey: getNoteKey(noteId),
    queryFn: ({ signal }) => fetchNote({ noteId, signal }),
    enabled: noteId !== undefined,
  });
  return usePendingWrites(query, NOTE_REDUCERS);
}

export function useBookmarks() {
  const query = usePagedQuery({ queryKey: ["notes", "bookmarks"], fetchPage: fetchBookmarks });
  return usePendingWrites(query, BOOKMARK_REDUCERS);
}

export function useNoteSearch(text) {
  return usePagedQuery({
    queryKey: ["notes", "search", text],
    fetchPage: (page) => searchNotes({ text, ...page }),
    enabled: text !== "",
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
