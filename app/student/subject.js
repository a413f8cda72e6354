import { useLocalSearchParams } from "expo-router";

import { SubjectScreen } from "../../src/components/notes/SubjectScreen";

export default function SubjectRoute() {
  return <SubjectScreen subjectName={useLocalSearchParams().subject} />;
}
