import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useStaffAssessments } from "../../hooks/assessments/useStaffAssessments";
import { useNow } from "../../hooks/useNow";
import { Badge } from "../Badge";
import { Chip } from "../Chip";
import { EmptyState } from "../EmptyState";
import { Column, Row } from "../Layout";
import { PagedList } from "../PagedList";
import { DeadlineBadge } from "../school/DeadlineBadge";
import { formatAudience } from "../school/labels";
import { CountBar } from "../school/RecordParts";
import { AssessmentCard, DeadlineFilter, SubmissionBadge } from "./AssessmentParts";

export function SubmissionProgress({ assessment: { submittedCount, lateCount, missingCount } }) {
  const { t } = useTranslation("assessments");
  const count = submittedCount + lateCount;
  const total = count + missingCount;
  return <CountBar count={count} total={total} label={t("progress", { received: count, total })} />;
}

function StaffAssessmentCard({ assessment, now }) {
  const { id, dueAt, audience, lateCount } = assessment;

  return (
    <AssessmentCard assessment={assessment} onPress={() => router.push(`/staff/assessments/${id}`)}>
      <Row wrap gap="xs">
        <DeadlineBadge deadline={dueAt} now={now} />
        <Badge icon="people" label={formatAudience(audience)} />
        {lateCount > 0 && <SubmissionBadge status="late" count={lateCount} />}
      </Row>
      <SubmissionProgress assessment={assessment} />
    </AssessmentCard>
  );
}

export function StaffAssessmentList() {
  const { t } = useTranslation("assessments");
  const now = useNow();
  const [deadline, setDeadline] = useState("upcoming");
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  const query = useStaffAssessments({ deadline, isOwnOnly });

  return (
    <PagedList
      query={query}
      header={
        <Row wrap justify="space-between">
          <Column style={styles.deadlineFilter}>
            <DeadlineFilter value={deadline} onChange={setDeadline} />
          </Column>
          <Chip
            tone="school"
            icon="person-outline"
            label={t("filter.own")}
            isSelected={isOwnOnly}
            onPress={() => setIsOwnOnly(!isOwnOnly)}
          />
        </Row>
      }
      empty={
        <EmptyState
          icon="clipboard"
          tone="school"
          title={t(`empty.${deadline}`)}
          message={t("empty.staff")}
        />
      }
      renderItem={({ item }) => <StaffAssessmentCard assessment={item} now={now} />}
    />
  );
}

const styles = StyleSheet.create({
  deadlineFilter: { maxWidth: "100%" },
});
