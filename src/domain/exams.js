import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { shiftDate } from "./schoolCalendar";

/** Returns the number of days from `today` to `date`, both "yyyy-MM-dd". */
export function countDaysUntil(date, today) {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** Returns `exam` with the plans `subjects`, and an end date that covers them. */
export function replaceSubjects(exam, subjects) {
  const lastKnownDate = exam.isFromCalendar ? exam.endDate : exam.startDate;
  return {
    ...exam,
    subjects: [...subjects].sort((first, second) => first.date.localeCompare(second.date)),
    endDate: [lastKnownDate, ...subjects.map((plan) => plan.date)].sort().at(-1),
  };
}

/** Returns `exam` starting on `startDate`, with its subjects moved by the same number of days. */
export function moveExam(exam, startDate) {
  const dayOffset = countDaysUntil(startDate, exam.startDate);
  const subjects = exam.subjects.map((plan) => ({
    ...plan,
    date: shiftDate(plan.date, dayOffset),
  }));
  return replaceSubjects({ ...exam, startDate }, subjects);
}

const removeExam = (exams, { id }) => exams.filter((exam) => exam.id !== id);

export const EXAM_REDUCERS = {
  "exams.save": (exams, exam) =>
    [...removeExam(exams, exam), exam].sort((first, second) =>
      first.startDate.localeCompare(second.startDate),
    ),
  "exams.delete": removeExam,
};
