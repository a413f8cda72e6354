import { useLocalSearchParams } from "expo-router";

import { StaffAssessmentScreen } from "../../../../src/components/assessments/StaffAssessmentScreen";

export default function StaffAssessmentRoute() {
  const { id } = useLocalSearchParams();
  return <StaffAssessmentScreen id={id} />;
}
