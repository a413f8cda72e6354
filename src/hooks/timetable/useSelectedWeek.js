import { differenceInCalendarISOWeeks } from "date-fns/differenceInCalendarISOWeeks";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";

import { getSchoolWeekStart, shiftDate } from "../../domain/schoolCalendar";
import { useToday } from "../useToday";

/** The week that a screen shows. It starts at the week of `initialDate`, or at the current one. */
export function useSelectedWeek(initialDate) {
  const today = useToday();
  const currentWeekStart = getSchoolWeekStart(today);
  const [weekOffset, setWeekOffset] = useState(() => {
    const date = parseISO(initialDate ?? currentWeekStart);
    return isValid(date) ? differenceInCalendarISOWeeks(date, parseISO(currentWeekStart)) : 0;
  });
  const weekStart = shiftDate(currentWeekStart, weekOffset * 7);

  return {
    today,
    weekStart,
    weekEnd: shiftDate(weekStart, 4),
    isCurrentWeek: weekOffset === 0,
    showPreviousWeek: () => setWeekOffset(weekOffset - 1),
    showNextWeek: () => setWeekOffset(weekOffset + 1),
    showCurrentWeek: () => setWeekOffset(0),
  };
}
