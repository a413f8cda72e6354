import { useState } from "react";

import { getSchoolWeekStart, shiftDate } from "../../domain/schoolCalendar";
import { useToday } from "../useToday";

/** The week that a screen shows. It follows the current date until the user moves it. */
export function useSelectedWeek() {
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = shiftDate(getSchoolWeekStart(today), weekOffset * 7);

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
