import { useQuery } from "@tanstack/react-query";

import {
  withCancellation,
  withDayStatus,
  withElective,
  withElectiveReview,
  withoutCancellation,
  withoutDayStatus,
  withoutElective,
  withOverrides,
} from "../../domain/timetablePlan";
import { fetchTimetablePlan, PLAN_QUERY_KEY } from "../../services/timetable.service";
import { usePendingWrites } from "../sync/useWrites";

const PLAN_REDUCERS = {
  "timetable.saveOverrides": withOverrides,
  "timetable.saveElective": withElective,
  "timetable.deleteElective": withoutElective,
  "timetable.saveBellSchedule": (plan, bellSchedule) => ({ ...plan, bellSchedule }),
  "timetable.deleteBellSchedule": (plan) => ({ ...plan, bellSchedule: null }),
  "timetable.saveDayStatus": withDayStatus,
  "timetable.deleteDayStatus": withoutDayStatus,
  "timetable.saveCancellation": withCancellation,
  "timetable.deleteCancellation": withoutCancellation,
  "timetable.reviewElectives": withElectiveReview,
};

/** The student's electives, overrides, bells and personal statuses, queued edits included. */
export function useTimetablePlan() {
  const query = useQuery({ queryKey: PLAN_QUERY_KEY, queryFn: fetchTimetablePlan });
  return usePendingWrites(query, PLAN_REDUCERS);
}
