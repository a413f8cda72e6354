/** Reducers that apply queued note writes to cached server data, for `usePendingWrites`. */

function updateMatching(items, id, changes) {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

function changeNoteCount(subjects, name, difference) {
  const isListed = subjects.some((subject) => subject.name === name);
  return (isListed ? subjects : [...subjects, { name, unitCount: 1, noteCount: 0 }])
    .map((subject) => {
      if (subject.name !== name) return subject;
      const noteCount = subject.noteCount + difference;
      return { name, noteCount, unitCount: Math.min(subject.unitCount, noteCount) };
    })
    .filter((subject) => subject.noteCount > 0);
}

function insertIntoUnit(notes, note) {
  const lastIndex = notes.findLastIndex(({ unit }) => unit === note.unit);
  const index = lastIndex === -1 ? notes.length : lastIndex + 1;
  return [...notes.slice(0, index), note, ...notes.slice(index)];
}

export const LIBRARY_REDUCERS = {
  "notes.update": ({ subjects, lastReadNote }, { note, changes }) => ({
    subjects: changes.subject
      ? changeNoteCount(changeNoteCount(subjects, changes.subject, 1), note.subject, -1)
      : subjects,
    lastReadNote: lastReadNote?.id === note.id ? { ...lastReadNote, ...changes } : lastReadNote,
  }),
  "notes.delete": ({ subjects, lastReadNote }, { note }) => ({
    subjects: changeNoteCount(subjects, note.subject, -1),
    lastReadNote: lastReadNote?.id === note.id ? null : lastReadNote,
  }),
  "notes.position": (library, { note }) => ({ ...library, lastReadNote: note }),
};

export function createNoteListReducers(subject) {
  return {
    "notes.update": (notes, { note, changes }) => {
      if (!changes.subject) return updateMatching(notes, note.id, changes);
      const otherNotes = notes.filter(({ id }) => id !== note.id);
      return changes.subject === subject
        ? insertIntoUnit(otherNotes, { ...note, ...changes })
        : otherNotes;
    },
    "notes.delete": (notes, { note }) => notes.filter(({ id }) => id !== note.id),
    "notes.position": (notes, { note: { id, sectionIndex, readAt } }) =>
      updateMatching(notes, id, { sectionIndex, readAt }),
  };
}

/** `note` is null once it is deleted. */
export const NOTE_REDUCERS = {
  "notes.update": (note, payload) =>
    payload.note.id === note?.id ? { ...note, ...payload.changes } : note,
  "notes.delete": (note, payload) => (payload.note.id === note?.id ? null : note),
  "notes.correct": (note, { sectionId, correction }) =>
    note && { ...note, sections: updateMatching(note.sections, sectionId, correction) },
  "notes.bookmark": (note, { bookmark, isBookmarked }) => {
    if (bookmark.note.id !== note?.id) return note;
    const otherIds = note.bookmarkedSectionIds.filter((id) => id !== bookmark.sectionId);
    const addedIds = isBookmarked ? [bookmark.sectionId] : [];
    return { ...note, bookmarkedSectionIds: [...otherIds, ...addedIds] };
  },
};

export const BOOKMARK_REDUCERS = {
  "notes.bookmark": (bookmarks, { bookmark, isBookmarked }) => [
    ...(isBookmarked ? [bookmark] : []),
    ...bookmarks.filter(({ sectionId }) => sectionId !== bookmark.sectionId),
  ],
  "notes.update": (bookmarks, { note, changes }) =>
    bookmarks.map((bookmark) =>
      bookmark.note.id === note.id ? { ...bookmark, note: { ...note, ...changes } } : bookmark,
    ),
  "notes.delete": (bookmarks, { note }) =>
    bookmarks.filter((bookmark) => bookmark.note.id !== note.id),
};
