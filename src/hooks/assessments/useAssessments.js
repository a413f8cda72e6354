import { subDays } from "date-fns/subDays";
import { useMemo } from "react";

import {
  fetchAssessment,
  fetchAssessmentPage,
  SUBMISSION_WRITE,
} from "../../services/assessments.service";
import { useCurrentUser } from "../../store/session.store";
import { useDetailQuery } from "../school/useDetailQuery";
import { usePendingWrites } from "../sync/useWrites";
import { usePagedQuery } from "../usePagedQuery";

const OVERDUE_DAY_COUNT = 7;

// Only the server's response makes a submission count; a queued one is not applied.
function applyReceipt(assessment, { id }, { response }) {
  return assessment.id === id && response ? { ...assessment, submission: response } : assessment;
}

const ASSESSMENT_REDUCERS = { [SUBMISSION_WRITE]: applyReceipt };
const LIST_REDUCERS = {
  [SUBMISSION_WRITE]: (assessments, payload, write) =>
    assessments.map((assessment) => applyReceipt(assessment, payload, write)),
};

/** `deadline` is "upcoming" or "past". The query is idle for a personal account. */
export function useAssessments(deadline) {
  const user = useCurrentUser();
  const query = usePagedQuery({
    queryKey: ["assessments", "list", deadline],
    fetchPage: (page) => fetchAssessmentPage({ deadline, ...page }),
    enabled: user?.role === "student" && user.accountType === "school",
  });
  return usePendingWrites(query, LIST_REDUCERS);
}

/** The assessments of the past week that the student can still submit late, oldest first. */
export function useOverdueAssessments(now) {
  const { data: assessments = [] } = useAssessments("past");
  const earliestDeadline = subDays(now, OVERDUE_DAY_COUNT);
  return assessments
    .filter(({ submission, dueAt }) => !submission && new Date(dueAt) > earliestDeadline)
    .reverse();
}

export function useAssessment(id) {
  const query = useDetailQuery(["assessments"], id, fetchAssessment);
  return usePendingWrites(query, ASSESSMENT_REDUCERS);
}

/**
 * The upcoming assessments that the server has no submission for, nearest deadline first.
 * @returns {{id: string, title: string, subject: string, dueAt: string}[]}
 */
export function useUpcomingDeadlines() {
  const { data: assessments } = useAssessments("upcoming");
  return useMemo(() => (assessments ?? []).filter(({ submission }) => !submission), [assessments]);
}
