import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { getWeekStart, shiftDate } from "../../domain/schoolCalendar";
import { listLessonSlots, mergeSchoolDay } from "../../domain/timetableMerge";
import { fetchDays } from "../../services/timetable.service";
import { useCurrentUser } from "../../store/session.store";
import { combineQueries } from "../combineQueries";
import { useToday } from "../useToday";
import { useTimetablePlan } from "./useTimetablePlan";

/** One entry per week, so that last week's "next week" serves as this week while offline. */
function useClassWeek(weekStart) {
  const user = useCurrentUser();
  const classKey = [user?.schoolId, user?.grade, user?.className, user?.department].join("/");
  return useQuery({
    queryKey: ["days", classKey, weekStart],
    queryFn: () => fetchDays(weekStart, shiftDate(weekStart, 6)),
  });
}

/**
 * The week from the Monday `weekStart`. `data` is `{plan, days, schoolDays}`: the class's seven
 * days, and the same days with the plan applied.
 */
export function useSchoolWeek(weekStart) {
  const planQuery = useTimetablePlan();
  const daysQuery = useClassWeek(weekStart);
  const plan = planQuery.data;
  const days = daysQuery.data;
  const data = useMemo(
    () => plan && days && { plan, days, schoolDays: days.map((day) => mergeSchoolDay(day, plan)) },
    [plan, days],
  );
  return combineQueries([daysQuery, planQuery], data);
}

/** This week and, once loaded, the next, in the shape of `useSchoolWeek`. */
export function useUpcomingSchoolDays() {
  const weekStart = getWeekStart(useToday());
  const thisWeekQuery = useSchoolWeek(weekStart);
  const nextWeekQuery = useSchoolWeek(shiftDate(weekStart, 7));
  const thisWeek = thisWeekQuery.data;
  const nextWeek = nextWeekQuery.data;
  const data = useMemo(
    () =>
      thisWeek && {
        plan: thisWeek.plan,
        days: [...thisWeek.days, ...(nextWeek?.days ?? [])],
        schoolDays: [...thisWeek.schoolDays, ...(nextWeek?.schoolDays ?? [])],
      },
    [thisWeek, nextWeek],
  );
  const refetch = () => Promise.all([thisWeekQuery.refetch(), nextWeekQuery.refetch()]);
  return { ...thisWeekQuery, data, refetch };
}

/** The distinct subjects that the student has on `date`; none if that week cannot be loaded. */
export function useSubjectsOn(date) {
  const { data, isError } = useSchoolWeek(getWeekStart(date));
  const schoolDay = data?.schoolDays.find((candidate) => candidate.date === date);
  const subjects = useMemo(
    () => (schoolDay ? [...new Set(listLessonSlots(schoolDay).map((slot) => slot.subject))] : []),
    [schoolDay],
  );
  return { subjects, isPending: data === undefined && !isError };
}
