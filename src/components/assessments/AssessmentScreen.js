import { useTranslation } from "react-i18next";

import { hasDeadlinePassed } from "../../domain/deadlines";
import { useAssessment } from "../../hooks/assessments/useAssessments";
import { useSubmissionDraft } from "../../hooks/assessments/useSubmissionDraft";
import { useUnsentWrite } from "../../hooks/school/useUnsentWrite";
import { useNow } from "../../hooks/useNow";
import { SUBMISSION_WRITE } from "../../services/assessments.service";
import { confirmAction } from "../../store/overlay.store";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Divider, ListGroup } from "../ListGroup";
import { DetailState } from "../school/DetailState";
import { UnsentBanner } from "../school/RecordParts";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { AssessmentSummary, ReceiptBanner } from "./AssessmentParts";
import { FileRow, SubmittedFiles } from "./FileRows";
import { SubmissionDraft } from "./SubmissionDraft";

function SubmitButton({ draft, isResubmission }) {
  const { t } = useTranslation("assessments");

  async function submitDraft() {
    const isConfirmed =
      !isResubmission ||
      (await confirmAction({
        title: t("resubmit.title"),
        message: t("resubmit.message"),
        confirmLabel: t("resubmit.confirm"),
      }));
    if (isConfirmed) draft.submitFiles();
  }

  return (
    <Button
      tone="school"
      icon="paper-plane"
      label={t(isResubmission ? "resubmit.action" : "submit")}
      disabled={draft.files.length === 0}
      isLoading={draft.isQueueing}
      onPress={submitDraft}
    />
  );
}

function UnsentFiles({ files }) {
  const { t } = useTranslation("assessments");

  return (
    <>
      <SectionHeader title={t("draft.title")} />
      <ListGroup>
        {files.map((file) => (
          <FileRow key={file.storedName} name={file.name} byteCount={file.size} />
        ))}
      </ListGroup>
    </>
  );
}

function AssessmentDetail({ assessment, onRefresh }) {
  const { t } = useTranslation("assessments");
  const now = useNow();
  const draft = useSubmissionDraft(assessment);
  const unsentWrite = useUnsentWrite(SUBMISSION_WRITE, assessment.id);
  const { submission, instructions } = assessment;
  const isOverdue = hasDeadlinePassed(assessment.dueAt, now);
  const isResubmission = Boolean(submission);
  const canSubmit = !unsentWrite && !(isResubmission && isOverdue);
  const hasFooter = canSubmit && (!isResubmission || draft.files.length > 0);

  return (
    <Screen
      title={t("title")}
      onRefresh={onRefresh}
      footer={hasFooter && <SubmitButton draft={draft} isResubmission={isResubmission} />}
    >
      {unsentWrite && <UnsentBanner namespace="assessments" write={unsentWrite} />}
      {submission && <ReceiptBanner submission={submission} />}
      {canSubmit && isOverdue && <Banner tone="exam" icon="alarm" message={t("overdue")} />}
      <AssessmentSummary assessment={assessment} caption={assessment.authorName} now={now}>
        {Boolean(instructions) && (
          <>
            <Divider />
            <AppText selectable>{instructions}</AppText>
          </>
        )}
      </AssessmentSummary>
      {Boolean(submission?.comment) && (
        <Banner
          tone="school"
          icon="chatbubble-ellipses"
          title={t("comment.fromTeacher")}
          message={submission.comment}
        />
      )}
      {unsentWrite && <UnsentFiles files={unsentWrite.files} />}
      {submission && (
        <>
          <SectionHeader title={t("submittedFiles")} />
          <SubmittedFiles files={submission.files} />
        </>
      )}
      {canSubmit && <SubmissionDraft draft={draft} isResubmission={isResubmission} />}
    </Screen>
  );
}

export function AssessmentScreen({ id }) {
  const { t } = useTranslation("assessments");
  const query = useAssessment(id);

  return (
    <DetailState query={query} title={t("title")}>
      {(assessment) => <AssessmentDetail assessment={assessment} onRefresh={query.refetch} />}
    </DetailState>
  );
}
