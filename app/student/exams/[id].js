import { useLocalSearchParams } from "expo-router";

import { ExamScreen } from "../../../src/components/exams/ExamScreen";

export default function ExamRoute() {
  const { id } = useLocalSearchParams();
  return <ExamScreen examId={id} />;
}
