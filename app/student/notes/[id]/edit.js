import { Redirect, useLocalSearchParams } from "expo-router";

import { NoteLoader } from "../../../../src/components/notes/NoteLoader";
import { SectionEditorScreen } from "../../../../src/components/notes/SectionEditorScreen";

export default function SectionEditorRoute() {
  const { id, sectionId } = useLocalSearchParams();

  function renderEditor(note) {
    const section = note.sections.find((candidate) => candidate.id === sectionId);
    if (!section) return <Redirect href={`/student/notes/${note.id}`} />;
    return <SectionEditorScreen note={note} section={section} />;
  }

  return <NoteLoader noteId={id}>{renderEditor}</NoteLoader>;
}
