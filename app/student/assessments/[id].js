import { useLocalSearchParams } from "expo-router";

import { AssessmentScreen } from "../../../src/components/assessments/AssessmentScreen";

export default function AssessmentRoute() {
  const { id } = useLocalSearchParams();
  return <AssessmentScreen id={id} />;
}
