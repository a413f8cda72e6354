import { useLocalSearchParams } from "expo-router";

import { SharedNoteScreen } from "../../src/components/notes/SharedNoteScreen";

export default function SharedNoteRoute() {
  return <SharedNoteScreen token={useLocalSearchParams().token} />;
}
