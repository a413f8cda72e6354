import { useLocalSearchParams } from "expo-router";

import { NoteLoader } from "../../../../src/components/notes/NoteLoader";
import { SourcePagesScreen } from "../../../../src/components/notes/SourcePagesScreen";

export default function SourcePagesRoute() {
  const { id, pageNumber } = useLocalSearchParams();

  return (
    <NoteLoader noteId={id}>
      {(note) => <SourcePagesScreen note={note} initialPageNumber={Number(pageNumber)} />}
    </NoteLoader>
  );
}
