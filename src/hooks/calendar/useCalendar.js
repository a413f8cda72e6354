import { useMutation, useQuery } from "@tanstack/react-query";

import { i18n } from "../../i18n";
import {
  fetchCalendarClasses,
  fetchCalendarRange,
  fetchSchoolBells,
  importSchoolFile,
} from "../../services/calendar.service";
import { queryClient } from "../../services/queryClient";
import { showToast } from "../../store/overlay.store";
import { useStaffAction } from "../school/useStaffAction";

const RESOURCE = "calendar";

export function useCalendarClasses() {
  return useQuery({ queryKey: [RESOURCE, "classes"], queryFn: fetchCalendarClasses });
}

export function useCalendarRange(params) {
  return useQuery({
    queryKey: [RESOURCE, "range", params],
    queryFn: () => fetchCalendarRange(params),
  });
}

export function useSchoolBells() {
  return useQuery({ queryKey: [RESOURCE, "bells"], queryFn: fetchSchoolBells });
}

/** A calendar write that confirms itself with a toast and then calls `onDone`. */
export function useCalendarWrite(mutationFn, onDone) {
  return useStaffAction(RESOURCE, mutationFn, () => {
    showToast(i18n.t("calendar:applied"));
    onDone();
  });
}

export function useSchoolFileImport() {
  return useMutation({
    mutationFn: importSchoolFile,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [RESOURCE] }),
  });
}
