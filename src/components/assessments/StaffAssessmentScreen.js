import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getSubmissionStatus } from "../../domain/submissions";
import { useShareApiFile } from "../../hooks/assessments/useShareApiFile";
import {
  useAssessmentRoster,
  useStaffAssessment,
} from "../../hooks/assessments/useStaffAssessments";
import { useNow } from "../../hooks/useNow";
import { deleteAssessment, getArchiveDownload } from "../../services/assessments.service";
import { useTheme } from "../../theme";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { ListRow } from "../ListRow";
import { DetailState } from "../school/DetailState";
import { formatAudience, formatStudentClass, joinLabels } from "../school/labels";
import { GroupedList } from "../school/ListParts";
import { ConnectionBanner, RecordMenu } from "../school/StaffParts";
import { Screen } from "../Screen";
import { SegmentedControl } from "../SegmentedControl";
import { AssessmentSummary, SubmissionBadge } from "./AssessmentParts";
import { SubmissionProgress } from "./StaffAssessmentList";

const STATUSES = ["submitted", "late", "missing"];

function RosterRow({ student, submission }) {
  const { t } = useTranslation("assessments");
  const { isLargeText } = useTheme();
  const badge = <SubmissionBadge status={getSubmissionStatus(submission)} />;

  return (
    <ListRow
      title={student.displayName}
      subtitle={joinLabels(
        formatStudentClass(student),
        submission && t("fileCount", { count: submission.files.length }),
        submission?.comment && t("comment.badge"),
      )}
      trailing={
        <Row gap="xs">
          {!isLargeText && <Column>{badge}</Column>}
          {submission && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </Row>
      }
      onPress={submission ? () => router.push(`/staff/submissions/${submission.id}`) : undefined}
    >
      {isLargeText && <Row>{badge}</Row>}
    </ListRow>
  );
}

function StatusFilter({ assessment, value, onChange }) {
  const { t } = useTranslation("assessments");
  const options = STATUSES.map((status) => ({
    value: status,
    label: `${t(`filter.${status}`)} ${assessment[`${status}Count`]}`,
  }));

  return (
    <SegmentedControl
      label={t("filter.status")}
      options={[{ value: null, label: t("common:all") }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}

function ArchiveButton({ assessment }) {
  const { t } = useTranslation("assessments");
  const sharing = useShareApiFile();

  return (
    <Button
      tone="school"
      icon="download"
      label={t("downloadAll")}
      disabled={assessment.submittedCount + assessment.lateCount === 0}
      isLoading={sharing.isPending}
      onPress={() => sharing.mutate(getArchiveDownload(assessment))}
    />
  );
}

function AssessmentReview({ assessment }) {
  const { t } = useTranslation("assessments");
  const now = useNow();
  const [status, setStatus] = useState(null);
  const { id, title, audience } = assessment;
  const rosterQuery = useAssessmentRoster(id, status);

  return (
    <Screen
      isScrollable={false}
      title={t("title")}
      actions={
        <RecordMenu resource="assessments" id={id} title={title} deleteRecord={deleteAssessment} />
      }
      footer={<ArchiveButton assessment={assessment} />}
    >
      <GroupedList
        query={rosterQuery}
        keyExtractor={({ student }) => student.id}
        header={
          <>
            <ConnectionBanner />
            <AssessmentSummary assessment={assessment} caption={formatAudience(audience)} now={now}>
              <SubmissionProgress assessment={assessment} />
            </AssessmentSummary>
            <StatusFilter assessment={assessment} value={status} onChange={setStatus} />
          </>
        }
        empty={<EmptyState icon="people" tone="school" title={t(`roster.${status ?? "all"}`)} />}
        renderRow={(item) => <RosterRow {...item} />}
      />
    </Screen>
  );
}

export function StaffAssessmentScreen({ id }) {
  const { t } = useTranslation("assessments");

  return (
    <DetailState query={useStaffAssessment(id)} title={t("title")}>
      {(assessment) => <AssessmentReview assessment={assessment} />}
    </DetailState>
  );
}
