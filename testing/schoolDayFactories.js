export const WEDNESDAY = "2027-03-17";

export const PERIODS = [
  { no: 1, start: "08:40", end: "09:30" },
  { no: 2, start: "09:40", end: "10:30" },
  { no: 3, start: "10:40", end: "11:30" },
  { no: 4, start: "11:40", end: "12:30" },
  { no: 5, start: "13:30", end: "14:20" },
  { no: 6, start: "14:30", end: "15:20" },
];

/** Builds lessons from period 1 onwards; a null subject is a free period. */
export function createLessons(subjects) {
  return subjects
    .map((subject, index) => ({ period: index + 1, subject, room: null, isMakeUp: false }))
    .filter((lesson) => lesson.subject !== null);
}

export function createDayStatus(fields) {
  return { kind: "normal", label: null, cancelled: [], ...fields };
}

export function createDay(fields) {
  return {
    date: WEDNESDAY,
    status: createDayStatus(),
    periods: PERIODS,
    bellSource: "staff",
    isPublished: true,
    lessons: createLessons(["Literature", "Algebra", "English", "History", "Music"]),
    events: [],
    meals: [],
    ...fields,
  };
}

export function createPlan(fields) {
  return {
    electives: [],
    overrides: [],
    bellSchedule: null,
    schoolBellSchedule: { periods: PERIODS, source: "staff" },
    dayStatuses: [],
    cancellations: [],
    hasClassTimetable: true,
    needsElectiveReview: false,
    needsDepartment: false,
    ...fields,
  };
}
