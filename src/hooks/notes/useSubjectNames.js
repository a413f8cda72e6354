import { getSubjectKey, isActivity } from "../../domain/subjectStyle";
import { listLessonSlots } from "../../domain/timetableMerge";
import { useUpcomingSchoolDays } from "../timetable/useSchoolDays";
import { useLibrary } from "./useNoteQueries";

/** The library's subjects, then the timetable's subjects that have no notes under any spelling. */
export function useSubjectNames() {
  const librarySubjects = useLibrary().data?.subjects ?? [];
  const schoolDays = useUpcomingSchoolDays().data?.schoolDays ?? [];
  const lessonNames = schoolDays.flatMap(listLessonSlots).map(({ subject }) => subject);
  const names = [
    ...librarySubjects.map(({ name }) => name),
    ...lessonNames.filter((name) => !isActivity(name)),
  ];
  const keys = names.map(getSubjectKey);
  return names.filter((_, index) => keys.indexOf(keys[index]) === index);
}
