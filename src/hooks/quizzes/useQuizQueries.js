import { useQuery } from "@tanstack/react-query";

import {
  QUIZ_REDUCERS,
  RESULTS_REDUCERS,
  UNFINISHED_QUIZ_REDUCERS,
  WRONG_ITEM_REDUCERS,
} from "../../domain/quizWrites";
import {
  fetchProgress,
  fetchQuiz,
  fetchQuizResults,
  fetchStandardStats,
  fetchUnfinishedQuizzes,
  fetchWrongItems,
  fetchWrongItemSubjects,
} from "../../services/quizzes.service";
import { usePendingWrites } from "../sync/useWrites";
import { usePagedQuery } from "../usePagedQuery";

const PREPARING_POLL_MS = 1_500;
const PENDING_POLL_MS = 10_000;

export const getQuizKey = (quizId) => ["quizzes", "detail", quizId];

export function useQuiz(quizId) {
  const query = useQuery({
    queryKey: getQuizKey(quizId),
    queryFn: ({ signal }) => fetchQuiz({ quizId, signal }),
    refetchInterval: ({ state }) => state.data?.status === "preparing" && PREPARING_POLL_MS,
  });
  return usePendingWrites(query, QUIZ_REDUCERS);
}

export function useUnfinishedQuizzes() {
  const query = useQuery({ queryKey: ["quizzes", "unfinished"], queryFn: fetchUnfinishedQuizzes });
  return usePendingWrites(query, UNFINISHED_QUIZ_REDUCERS);
}

/** A query for the results of a quiz or a review, polled while an answer is pending. */
export function useResults(options) {
  const query = useQuery({
    ...options,
    refetchInterval: ({ state }) =>
      Boolean(state.data?.items.some((item) => item.result === "pending")) && PENDING_POLL_MS,
  });
  return usePendingWrites(query, RESULTS_REDUCERS);
}

export function useQuizResults(quizId) {
  return useResults({
    queryKey: ["quizzes", "results", quizId],
    queryFn: ({ signal }) => fetchQuizResults({ quizId, signal }),
  });
}

function useWrongItemList(subject, status) {
  const pagedQuery = usePagedQuery({
    queryKey: ["quizzes", "wrongItems", { subject, status }],
    fetchPage: (page) => fetchWrongItems({ subject, status, ...page }),
  });
  return usePendingWrites(pagedQuery, WRONG_ITEM_REDUCERS);
}

/**
 * The items with `status`, those that a queued write moves from the other status included.
 * `queuedCountChange` is the number of items that such writes add, less those that they remove.
 */
export function useWrongItems({ subject, status }) {
  const query = useWrongItemList(subject, status);
  const otherItems = useWrongItemList(subject, status === "open" ? "mastered" : "open").data ?? [];
  if (!query.data) return { ...query, queuedCountChange: 0 };

  const listedIds = new Set(query.data.map((item) => item.questionId));
  const data = [
    ...otherItems.filter((item) => !listedIds.has(item.questionId)),
    ...query.data,
  ].filter((item) => item.status === status);
  return { ...query, data, queuedCountChange: data.length - query.data.length };
}

export function useWrongItemSubjects() {
  return useQuery({ queryKey: ["quizzes", "wrongItemSubjects"], queryFn: fetchWrongItemSubjects });
}

export function useStandardStats() {
  return usePagedQuery({ queryKey: ["quizzes", "standardStats"], fetchPage: fetchStandardStats });
}

export function useProgress() {
  return useQuery({ queryKey: ["quizzes", "progress"], queryFn: fetchProgress });
}
