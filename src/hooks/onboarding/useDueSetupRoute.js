import { needsClassSelection } from "../../domain/schoolCalendar";
import { ONBOARDING_WRITE_KIND } from "../../services/onboarding.service";
import { useCurrentUser } from "../../store/session.store";
import { setUserValue, useUserValue } from "../../store/userValues.store";
import { useWrites } from "../sync/useWrites";
import { useTimetablePlan } from "../timetable/useTimetablePlan";
import { useIsOnline } from "../useIsOnline";
import { useToday } from "../useToday";

const DISMISSED_DATE_KEY = "newYearQuestionDismissedDate";

/** Hides the new-year question for the rest of the date `today`. */
export function dismissNewYearQuestion(today) {
  return setUserValue(DISMISSED_DATE_KEY, today);
}

/** The route that a student must see before the tabs, or null. */
export function useDueSetupRoute() {
  const user = useCurrentUser();
  const today = useToday();
  const isOnline = useIsOnline();
  const plan = useTimetablePlan().data;
  const dismissedDate = useUserValue(DISMISSED_DATE_KEY);
  const completionWrites = useWrites((write) => write.kind === ONBOARDING_WRITE_KIND);

  if (!user) {
    return null;
  }
  if (!user.onboardingCompleted && completionWrites.length === 0) {
    return "/onboarding";
  }
  // Choosing a class needs a connection, and the question must not block the cached timetable.
  const isClassDue = isOnline && needsClassSelection(user, plan, today);
  const isQuestionDue = isClassDue || plan?.needsElectiveReview;
  return isQuestionDue && dismissedDate !== today ? "/onboarding/new-year" : null;
}
