import { buildNoteSummary } from "../../testing/noteFactories";
import { BOOKMARK_REDUCERS, createNoteListReducers, LIBRARY_REDUCERS } from "./noteWrites";

const note = buildNoteSummary();
const move = { note, changes: { subject: "Science", unit: "Cells" } };
const library = { subjects: [{ name: "Biology", unitCount: 1, noteCount: 1 }], lastReadNote: note };

test("a queued move creates the new subject and removes the emptied one", () => {
  const { subjects } = LIBRARY_REDUCERS["notes.update"](library, move);

  expect(subjects).toEqual([{ name: "Science", unitCount: 1, noteCount: 1 }]);
});

test("a queued deletion removes the note from Continue reading", () => {
  expect(LIBRARY_REDUCERS["notes.delete"](library, { note }).lastReadNote).toBeNull();
});

test("a queued move lists the note once, at the end of its new unit", () => {
  const reduce = createNoteListReducers("Science")["notes.update"];
  const notes = [
    { id: "cells", unit: "Cells" },
    { id: "genes", unit: "Genes" },
  ];

  const result = reduce(reduce(notes, move), move);

  expect(result.map(({ id }) => id)).toEqual(["cells", note.id, "genes"]);
});

test("a queued deletion removes the note's bookmarks", () => {
  const bookmarks = [{ sectionId: "section-1", note }];

  expect(BOOKMARK_REDUCERS["notes.delete"](bookmarks, { note })).toEqual([]);
});
