import { parseISO } from "date-fns/parseISO";

import { useUpcomingDeadlines } from "../assessments/useAssessments";
import { useRunningFocusSession } from "../focus/useFocusSessions";
import { useAllergenCodes } from "../meals/useAllergies";
import { useDailyReview } from "../reviews/useReviewQueries";
import { useUpcomingSchoolDays } from "../timetable/useSchoolDays";
import { useNow } from "../useNow";

function getNextReviewDate(review, now) {
  if (review?.items.length > 0) {
    return now;
  }
  return review?.nextDueDate ? parseISO(review.nextDueDate) : null;
}

/** The input of `planReminders`, or null while it loads, so that a launch cancels no reminder. */
export function useReminderSources() {
  const now = useNow();
  const focusSession = useRunningFocusSession();
  const assessments = useUpcomingDeadlines();
  const daysQuery = useUpcomingSchoolDays();
  const allergiesQuery = useAllergenCodes();
  const reviewQuery = useDailyReview();
  const queries = [daysQuery, allergiesQuery, reviewQuery];

  if (queries.some((query) => query.data === undefined && !query.isError)) {
    return null;
  }
  return {
    now,
    focusSession,
    assessments,
    schoolDays: daysQuery.data?.schoolDays ?? [],
    allergenCodes: allergiesQuery.data ?? [],
    nextReviewDate: getNextReviewDate(reviewQuery.data, now),
  };
}
