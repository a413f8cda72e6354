import { useLocalSearchParams } from "expo-router";

import { NoteLoader } from "../../../../src/components/notes/NoteLoader";
import { ReaderScreen } from "../../../../src/components/notes/ReaderScreen";

export default function ReaderRoute() {
  const { id, sectionId } = useLocalSearchParams();

  return (
    <NoteLoader noteId={id}>
      {(note) => (
        <ReaderScreen key={`${id}/${sectionId}`} note={note} linkedSectionId={sectionId} />
      )}
    </NoteLoader>
  );
}
