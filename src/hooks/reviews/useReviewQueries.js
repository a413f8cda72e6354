import { useQuery } from "@tanstack/react-query";

import { EXAM_REDUCERS } from "../../domain/exams";
import { REVIEW_REDUCERS } from "../../domain/quizWrites";
import { shiftDate } from "../../domain/schoolCalendar";
import {
  fetchDailyReview,
  fetchExams,
  fetchExamUnits,
  fetchReviewResults,
} from "../../services/reviews.service";
import { useResults } from "../quizzes/useQuizQueries";
import { usePendingWrites } from "../sync/useWrites";
import { useSubjectsOn } from "../timetable/useSchoolDays";
import { useToday } from "../useToday";

function useReviewQuery(date) {
  const tomorrow = useSubjectsOn(shiftDate(date, 1));
  return useQuery({
    // The subjects only rank the questions, so a set that is under way survives a timetable edit.
    queryKey: ["reviews", "today", date],
    queryFn: ({ signal }) =>
      fetchDailyReview({ date, tomorrowSubjects: tomorrow.subjects, signal }),
    enabled: !tomorrow.isPending,
  });
}

/** Today's review; `data.items` holds the questions that are left. */
export function useDailyReview() {
  return usePendingWrites(useReviewQuery(useToday()), REVIEW_REDUCERS);
}

/** Caches tomorrow's review, so that it can be answered on a day without a connection. */
export function usePrefetchNextReview() {
  useReviewQuery(shiftDate(useToday(), 1));
}

export function useReviewResults(date) {
  return useResults({
    queryKey: ["reviews", "results", date],
    queryFn: ({ signal }) => fetchReviewResults({ date, signal }),
  });
}

/** The exams that have not ended, soonest first. */
export function useExams() {
  const date = useToday();
  const serverQuery = useQuery({
    // No date in the key, so that yesterday's list still gives the countdown offline.
    queryKey: ["exams", "list"],
    queryFn: ({ signal }) => fetchExams({ date, signal }),
  });
  const query = usePendingWrites(serverQuery, EXAM_REDUCERS);
  return { ...query, data: query.data?.filter((exam) => exam.endDate >= date) };
}

export function useExamUnits(exam) {
  return useQuery({
    queryKey: ["exams", "units", exam.id],
    queryFn: ({ signal }) => fetchExamUnits({ examId: exam.id, signal }),
    enabled: exam.subjects.length > 0,
  });
}
