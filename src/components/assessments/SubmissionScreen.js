import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSubmission } from "../../hooks/assessments/useStaffAssessments";
import { useCloseScreen } from "../../hooks/school/useCloseScreen";
import { useStaffAction } from "../../hooks/school/useStaffAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { saveSubmissionComment } from "../../services/assessments.service";
import { getFieldRules } from "../../services/fieldRules";
import { showToast } from "../../store/overlay.store";
import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { DetailState } from "../school/DetailState";
import { formatStudentClass } from "../school/labels";
import { ConnectionBanner } from "../school/StaffParts";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { ReceiptBanner } from "./AssessmentParts";
import { SubmittedFiles } from "./FileRows";

function SubmissionReview({ student, submission }) {
  const { t } = useTranslation("assessments");
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit } = useForm({
    values: { comment: submission.comment ?? "" },
    resetOptions: { keepDirtyValues: true },
  });
  const closeScreen = useCloseScreen();
  const allowLeave = useDiscardGuard(formState.isDirty);
  const saving = useStaffAction(
    "assessments",
    ({ comment }) => saveSubmissionComment(submission.id, comment),
    () => {
      showToast(t("common:saved"));
      allowLeave();
      closeScreen();
    },
  );

  return (
    <Screen
      title={student.displayName}
      subtitle={formatStudentClass(student)}
      footer={
        <Button
          tone="school"
          label={t("comment.save")}
          disabled={!formState.isDirty || !isOnline}
          isLoading={saving.isPending}
          onPress={handleSubmit((values) => saving.mutate(values))}
        />
      }
    >
      <ConnectionBanner />
      <ReceiptBanner submission={submission} />
      <SectionHeader title={t("submittedFiles")} />
      <SubmittedFiles files={submission.files} />
      <SectionHeader title={t("comment.label")} />
      <FormTextField
        multiline
        isLabelHidden
        control={control}
        name="comment"
        label={t("comment.label")}
        hint={t("comment.hint")}
        rules={getFieldRules("SubmissionCommentInput", "comment")}
      />
    </Screen>
  );
}

export function SubmissionScreen({ id }) {
  const { t } = useTranslation("assessments");

  return (
    <DetailState query={useSubmission(id)} title={t("submittedFiles")}>
      {(item) => <SubmissionReview {...item} />}
    </DetailState>
  );
}
