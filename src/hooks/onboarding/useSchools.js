import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  fetchSchoolClasses,
  joinClass,
  leaveSchool,
  searchSchools,
} from "../../services/onboarding.service";
import { PLAN_QUERY_KEY } from "../../services/timetable.service";
import { useSessionStore } from "../../store/session.store";

export function useSchoolSearch(searchText) {
  return useQuery({
    queryKey: ["schools", "search", searchText],
    queryFn: ({ signal }) => searchSchools(searchText, signal),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function useSchoolClasses(schoolId) {
  return useQuery({
    queryKey: ["schools", schoolId, "classes"],
    queryFn: () => fetchSchoolClasses(schoolId),
    meta: { persist: false },
  });
}

function useClassMutation(mutationFn) {
  const queryClient = useQueryClient();
  const updateUser = useSessionStore((session) => session.updateUser);

  return useMutation({
    mutationFn,
    // The next screen starts from the new school's bells, so the plan is awaited.
    onSuccess: (user) =>
      Promise.all([
        updateUser(user),
        queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY, refetchType: "all" }),
      ]),
  });
}

export function useJoinClass() {
  return useClassMutation(joinClass);
}

export function useLeaveSchool() {
  return useClassMutation(leaveSchool);
}
