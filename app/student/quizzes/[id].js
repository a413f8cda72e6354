import { useLocalSearchParams } from "expo-router";

import { QuizScreen } from "../../../src/components/quizzes/QuizScreen";

export default function QuizRoute() {
  const { id } = useLocalSearchParams();
  return <QuizScreen quizId={id} />;
}
