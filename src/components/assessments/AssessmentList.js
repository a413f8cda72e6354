import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getSubmissionStatus } from "../../domain/submissions";
import { useAssessments, useOverdueAssessments } from "../../hooks/assessments/useAssessments";
import { useUnsentWrite } from "../../hooks/school/useUnsentWrite";
import { useNow } from "../../hooks/useNow";
import { SUBMISSION_WRITE } from "../../services/assessments.service";
import { Badge } from "../Badge";
import { EmptyState } from "../EmptyState";
import { Row } from "../Layout";
import { PagedList } from "../PagedList";
import { DeadlineBadge } from "../school/DeadlineBadge";
import { AssessmentCard, DeadlineFilter, SubmissionBadge } from "./AssessmentParts";

function StudentAssessmentCard({ assessment, now }) {
  const { t } = useTranslation("assessments");
  const { id, dueAt, submission } = assessment;
  const unsentWrite = useUnsentWrite(SUBMISSION_WRITE, id);

  return (
    <AssessmentCard
      assessment={assessment}
      onPress={() => router.push(`/student/assessments/${id}`)}
    >
      <Row wrap gap="xs">
        <DeadlineBadge deadline={dueAt} now={now} />
        <SubmissionBadge status={unsentWrite ? "unsent" : getSubmissionStatus(submission)} />
        {Boolean(submission?.comment) && (
          <Badge icon="chatbubble-ellipses" tone="school" label={t("comment.badge")} />
        )}
      </Row>
    </AssessmentCard>
  );
}

export function AssessmentList({ header }) {
  const { t } = useTranslation("assessments");
  const now = useNow();
  const [deadline, setDeadline] = useState("upcoming");
  const query = useAssessments(deadline);
  // The two lists are fetched separately, so both can hold a deadline that has just passed.
  const overdueItems = useOverdueAssessments(now).filter(
    ({ id }) => !query.data?.some((item) => item.id === id),
  );
  const items =
    query.data && deadline === "upcoming" ? [...overdueItems, ...query.data] : query.data;

  return (
    <PagedList
      query={query}
      items={items}
      header={
        <>
          {header}
          <DeadlineFilter value={deadline} onChange={setDeadline} />
        </>
      }
      empty={<EmptyState icon="clipboard" tone="school" title={t(`empty.${deadline}`)} />}
      renderItem={({ item }) => <StudentAssessmentCard assessment={item} now={now} />}
    />
  );
}
