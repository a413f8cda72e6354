import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AssessmentEditor } from "../../../../src/components/assessments/AssessmentEditor";
import { DetailState } from "../../../../src/components/school/DetailState";
import { useStaffAssessment } from "../../../../src/hooks/assessments/useStaffAssessments";

export default function EditAssessmentRoute() {
  const { t } = useTranslation("assessments");
  const { id } = useLocalSearchParams();

  return (
    <DetailState query={useStaffAssessment(id)} title={t("editor.editTitle")}>
      {(assessment) => <AssessmentEditor assessment={assessment} />}
    </DetailState>
  );
}
