import { useQuery } from "@tanstack/react-query";

import {
  fetchRosterPage,
  fetchStaffAssessment,
  fetchStaffAssessmentPage,
  fetchSubmission,
} from "../../services/assessments.service";
import { useDetailQuery } from "../school/useDetailQuery";
import { usePagedQuery } from "../usePagedQuery";

const SCOPE_KEY = ["assessments", "staff"];

export function useStaffAssessments({ deadline, isOwnOnly }) {
  return usePagedQuery({
    queryKey: [...SCOPE_KEY, "list", { deadline, isOwnOnly }],
    fetchPage: (page) => fetchStaffAssessmentPage({ deadline, isOwnOnly, ...page }),
  });
}

export function useStaffAssessment(id) {
  return useDetailQuery(SCOPE_KEY, id, fetchStaffAssessment);
}

/** `status` is "submitted", "late", "missing", or null for every student. */
export function useAssessmentRoster(id, status) {
  return usePagedQuery({
    queryKey: [...SCOPE_KEY, "roster", id, status],
    fetchPage: (page) => fetchRosterPage({ id, status, ...page }),
    meta: { persist: false },
  });
}

export function useSubmission(id) {
  return useQuery({
    queryKey: [...SCOPE_KEY, "submission", id],
    queryFn: () => fetchSubmission(id),
    meta: { persist: false },
  });
}
