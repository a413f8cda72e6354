import { useLocalSearchParams } from "expo-router";

import { SubmissionScreen } from "../../../src/components/assessments/SubmissionScreen";

export default function SubmissionRoute() {
  const { id } = useLocalSearchParams();
  return <SubmissionScreen id={id} />;
}
