import { StaffAssessmentList } from "../../../src/components/assessments/StaffAssessmentList";
import { StaffTabScreen } from "../../../src/components/school/StaffParts";

export default function StaffAssessmentsRoute() {
  return (
    <StaffTabScreen resource="assessments" icon="clipboard">
      <StaffAssessmentList />
    </StaffTabScreen>
  );
}
