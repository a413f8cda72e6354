import { useLocalSearchParams } from "expo-router";

import { QuizSetupScreen } from "../../src/components/quizzes/QuizSetupScreen";

export default function QuizSetupRoute() {
  const { noteId, weakOnly } = useLocalSearchParams();
  return <QuizSetupScreen initialNoteId={noteId} isInitiallyWeakOnly={weakOnly === "1"} />;
}
