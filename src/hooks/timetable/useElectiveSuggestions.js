import { useQuery } from "@tanstack/react-query";

import { fetchElectiveSuggestions } from "../../services/timetable.service";
import { useCurrentUser } from "../../store/session.store";

/** The grade's electives found in the school's timetable; empty until they are loaded. */
export function useElectiveSuggestions() {
  const user = useCurrentUser();
  const { data = [] } = useQuery({
    queryKey: ["elective-suggestions", user?.schoolId, user?.grade],
    queryFn: fetchElectiveSuggestions,
    enabled: Boolean(user?.schoolId),
  });
  return data;
}
