import { useUpcomingDeadlines } from "../assessments/useAssessments";
import { useRunningFocusSession } from "../focus/useFocusSessions";
import { useAllergenCodes } from "../meals/useAllergies";
import { useUpcomingSchoolDays } from "../timetable/useSchoolDays";
import { useNow } from "../useNow";

/** The input of `planReminders`, or null while it loads, so that a launch cancels no reminder. */
export function useReminderSources() {
  const now = useNow();
  const focusSession = useRunningFocusSession();
  const assessments = useUpcomingDeadlines();
  const daysQuery = useUpcomingSchoolDays();
  const allergiesQuery = useAllergenCodes();

  if ([daysQuery, allergiesQuery].some((query) => query.data === undefined && !query.isError)) {
    return null;
  }
  return {
    now,
    focusSession,
    assessments,
    schoolDays: daysQuery.data?.schoolDays ?? [],
    allergenCodes: allergiesQuery.data ?? [],
    hasReviewToday: true,
  };
}
