import { getAdapters } from "../device/adapterRegistry";
import { apiClient } from "./apiClient";
import { queryClient } from "./queryClient";
import { STUDY_PROGRESS_KEYS } from "./quizzes.service";
import { UPLOADS_QUERY_KEY } from "./uploads.service";
import { enqueueWrite, submitWrite } from "./writeQueue";

/**
 * @typedef {import("./schema").components["schemas"]} Schemas
 * @typedef {Schemas["NoteLabels"]} NoteLabels
 */

const SEARCH_PAGE_SIZE = 20;
// A change to a note also changes its questions and what is built on them.
export const NOTE_CHANGE_KEYS = [["notes"], ["threads"], ...STUDY_PROGRESS_KEYS];

export const getNoteKey = (noteId) => ["notes", "detail", noteId];

async function getData(url, { signal, ...params } = {}) {
  return (await apiClient.get(url, { params, signal })).data;
}

/** @returns {Promise<Schemas["Library"]>} */
export function fetchLibrary({ signal }) {
  return getData("/library", { signal });
}

/** @returns {Promise<Schemas["Page_LibraryUnit_"]>} */
export function fetchUnits({ subject, cursor, signal }) {
  return getData("/library/units", { subject, cursor, signal });
}

/** @returns {Promise<Schemas["Page_NoteSummary_"]>} */
export function fetchNotes({ subject, cursor, signal }) {
  return getData("/notes", { subject, cursor, signal });
}

/**
 * Resolves to null for a deleted note. Unlike an error, null replaces the copy cached on the phone.
 * @returns {Promise<Schemas["NoteDetail"] | null>}
 */
export async function fetchNote({ noteId, signal }) {
  try {
    return await getData(`/notes/${encodeURIComponent(noteId)}`, { signal });
  } catch (error) {
    if (error.code === "note_not_found") return null;
    throw error;
  }
}

/** @returns {Promise<Schemas["Page_SearchResult_"]>} */
export function searchNotes({ text, cursor, signal }) {
  return getData("/library/search", { q: text, limit: SEARCH_PAGE_SIZE, cursor, signal });
}

/** @returns {Promise<Schemas["Page_BookmarkItem_"]>} */
export function fetchBookmarks({ cursor, signal }) {
  return getData("/bookmarks", { cursor, signal });
}

export function getPageImagePath(uploadId, pageNumber) {
  return `/uploads/${uploadId}/pages/${pageNumber}`;
}

/** @returns {NoteLabels} */
function getLabels({ id, subject, unit, title }) {
  return { id, subject, unit, title };
}

/** @returns {Schemas["NoteSummary"]} `note` itself, or the summary of a NoteDetail. */
function getSummary(note) {
  if (!note.sections) return note;
  return {
    ...getLabels(note),
    createdAt: note.createdAt,
    sectionCount: note.sections.length,
    sectionIndex: null,
    readAt: null,
    isShared: note.sharedToken !== null,
  };
}

/** @param {Schemas["NoteUpdate"]} changes */
export function updateNote(note, changes) {
  return submitWrite({
    kind: "notes.update",
    payload: { note: getSummary(note), changes },
    request: { method: "patch", url: `/notes/${note.id}`, data: changes },
    description: {
      key: changes.title ? "notes:writes.rename" : "notes:writes.move",
      values: { title: note.title },
    },
    invalidates: NOTE_CHANGE_KEYS,
  });
}

export async function deleteNote(note) {
  await enqueueWrite({
    kind: "notes.delete",
    payload: { note: getLabels(note) },
    request: { method: "delete", url: `/notes/${note.id}` },
    description: { key: "notes:writes.delete", values: { title: note.title } },
    // The server deletes an upload together with its last note.
    invalidates: [...NOTE_CHANGE_KEYS, UPLOADS_QUERY_KEY],
  });
  queryClient.setQueryData(getNoteKey(note.id), null);
  // expo-image cannot evict a single entry. Other page scans are downloaded again when opened.
  await getAdapters().images.clearCache();
}

/** @param {Schemas["SectionCorrection"]} correction */
export function correctSection(note, sectionId, correction) {
  return submitWrite({
    kind: "notes.correct",
    payload: { sectionId, correction },
    request: { method: "put", url: `/notes/${note.id}/sections/${sectionId}`, data: correction },
    description: { key: "notes:writes.correct", values: { title: note.title } },
    invalidates: NOTE_CHANGE_KEYS,
  });
}

/** @param {{sectionId: string, heading: string, note: NoteLabels}} bookmark */
export function setBookmark({ sectionId, heading, note }, isBookmarked) {
  return enqueueWrite({
    kind: "notes.bookmark",
    payload: { bookmark: { sectionId, heading, note: getLabels(note) }, isBookmarked },
    request: {
      method: isBookmarked ? "put" : "delete",
      url: `/notes/${note.id}/bookmarks/${sectionId}`,
    },
    description: {
      key: isBookmarked ? "notes:writes.addBookmark" : "notes:writes.removeBookmark",
      values: { heading },
    },
    invalidates: [["notes", "bookmarks"], getNoteKey(note.id)],
    replaceKey: sectionId,
  });
}

/** @param {Schemas["ReadingPosition"]} position */
export function savePosition(note, position) {
  const sectionIndex = note.sections.findIndex(({ id }) => id === position.sectionId);
  return enqueueWrite({
    kind: "notes.position",
    payload: { note: { ...getSummary(note), sectionIndex, readAt: position.readAt } },
    request: { method: "put", url: `/notes/${note.id}/position`, data: position },
    replaceKey: note.id,
    isSilent: true,
  });
}

/** @returns {Promise<Schemas["ShareLink"]>} */
export async function createShareLink(noteId) {
  return (await apiClient.put(`/notes/${noteId}/share`)).data;
}

export async function revokeShareLink(noteId) {
  await apiClient.delete(`/notes/${noteId}/share`);
}

/** @returns {Promise<Schemas["SharedNote"]>} */
export function fetchSharedNote({ token, signal }) {
  return getData(`/shared-notes/${encodeURIComponent(token)}`, { signal });
}

/** @returns {Promise<NoteLabels>} The copy in the student's library. */
export async function saveSharedNote(token) {
  return (await apiClient.put(`/shared-notes/${encodeURIComponent(token)}/copy`)).data;
}
