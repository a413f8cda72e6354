import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { hasDeadlinePassed } from "../../domain/deadlines";
import { useAssessment } from "../../hooks/assessments/useAssessments";
import { useSubmissionDraft } from "../../hooks/assessments/useSubmissionDraft";
import { useUnsentWrite } from "../../hooks/school/useUnsentWrite";
import { useNow } from "../../hooks/useNow";
import { SUBMISSION_WRITE } from "../../services/assessments.service";
import { confirmAction } from "../../store/overlay.store";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Divider, ListGroup } from "../ListGroup";
import { DetailState } from "../school/DetailState";
import { LinkedText } from "../school/LinkedText";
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
      disabled={draft.files.length === 0 || draft.isAddingPhotos}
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
  const hasDraftFiles = draft.files.length > 0;
  // Chosen files can be sent after the deadline on this phone's clock, since the server's decides.
  const canSubmit = !unsentWrite && (hasDraftFiles || !isResubmission || !isOverdue);
  const hasFooter = canSubmit && (hasDraftFiles || !isResubmission);
  const scrollRef = useRef(null);
  const unsentWriteId = unsentWrite?.id;

  // The banner that says whether the files have arrived is at the top.
  useEffect(() => {
    if (unsentWriteId) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [unsentWriteId]);

  return (
    <Screen
      title={t("title")}
      scrollRef={scrollRef}
      onRefresh={onRefresh}
      footer={hasFooter && <SubmitButton draft={draft} isResubmission={isResubmission} />}
    >
      {unsentWrite && <UnsentBanner namespace="assessments" write={unsentWrite} />}
      {submission && <ReceiptBanner submission={submission} />}
      {canSubmit && isOverdue && !isResubmission && (
        <Banner tone="exam" icon="alarm" message={t("overdue")} />
      )}
      <AssessmentSummary assessment={assessment} caption={assessment.authorName} now={now}>
        {Boolean(instructions) && (
          <>
            <Divider />
            <LinkedText text={instructions} />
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
