import { getISODay } from "date-fns/getISODay";
import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";

import { SCHOOL_WEEKDAYS } from "./schoolCalendar";
import { isEditablePeriod } from "./timetablePlan";

/**
 * @typedef {import("../services/schema").components["schemas"]["Day"]} Day
 * @typedef {import("./timetablePlan").TimetablePlan} TimetablePlan
 *
 * @typedef {object} Slot One period of one date.
 * @property {number} period
 * @property {string | null} start Null when the period has no bell on this date.
 * @property {string | null} end
 * @property {"lesson" | "free" | "cancelled"} kind
 * @property {string | null} subject A cancelled slot keeps it, to be shown struck through.
 * @property {string | null} room
 * @property {string | null} memo
 * @property {string | null} classSubject
 * @property {string | null} examSubject The class's subject, where an override hides an exam.
 * @property {string | null} electiveId
 * @property {boolean} isOverridden
 * @property {boolean} isElective Overridden within a class timetable, as opposed to a manual one.
 * @property {boolean} isMakeUp
 * @property {"school" | "student" | null} cancelledBy
 *
 * @typedef {object} SchoolDay A class's day with the student's plan applied.
 * @property {string} date
 * @property {number} weekday
 * @property {"normal" | "exam" | "holiday" | "weekend"} kind
 * @property {string | null} label
 * @property {"estimate" | "staff" | "dayStatus" | "student"} bellSource
 * @property {boolean} isUnpublished The class has a timetable, but not yet for this date.
 * @property {Slot[]} slots
 * @property {string[]} events
 * @property {Day["meals"]} meals
 */

// NEIS files label every ordinary Saturday as a closure.
const SATURDAY_CLOSURE_LABEL = "토요휴업일";

function resolveStatus(day, personalStatus) {
  const { kind, label } = day.status;
  if (kind === "holiday") {
    return label === SATURDAY_CLOSURE_LABEL ? { kind: "weekend", label: null } : { kind, label };
  }
  if (personalStatus) {
    const schoolLabel = personalStatus.kind === kind ? label : null;
    return { kind: personalStatus.kind, label: personalStatus.label ?? schoolLabel };
  }
  if (kind === "exam") {
    return { kind, label };
  }
  const isClosed = isWeekend(parseISO(day.date)) && day.lessons.length === 0;
  return { kind: isClosed ? "weekend" : "normal", label: null };
}

function resolveBells(day, plan, personalStatus) {
  if (personalStatus?.periods) {
    return { periods: personalStatus.periods, source: "dayStatus" };
  }
  if (plan.bellSchedule && day.bellSource !== "dayStatus") {
    return { periods: plan.bellSchedule, source: "student" };
  }
  return { periods: day.periods, source: day.bellSource };
}

/** A date's own bells list all of its periods; regular bells must not hide a later lesson. */
function listPeriodNumbers(bells, lessons, overrides) {
  const entries = bells.source === "dayStatus" ? [] : [...lessons, ...overrides];
  const numbers = [...bells.periods.map(({ no }) => no), ...entries.map(({ period }) => period)];
  return [...new Set(numbers)].sort((first, second) => first - second);
}

/** On the school's exam day, the regular bells end at the class's last period. */
function getLastTimedPeriod(day, bells) {
  const isShortened =
    day.status.kind === "exam" && bells.source !== "dayStatus" && day.lessons.length > 0;
  return isShortened ? Math.max(...day.lessons.map(({ period }) => period)) : Infinity;
}

function findCanceller(day, plan, period) {
  if (day.status.cancelled.includes(period)) {
    return "school";
  }
  const isCancelledByStudent = plan.cancellations.some(
    (cancellation) => cancellation.date === day.date && cancellation.period === period,
  );
  return isCancelledByStudent ? "student" : null;
}

function mergeSlot({ day, plan, overrides, period, bells, isExamDay }) {
  const isTimed = period <= getLastTimedPeriod(day, bells);
  const bell = isTimed ? bells.periods.find(({ no }) => no === period) : null;
  const lesson = day.lessons.find((candidate) => candidate.period === period);
  const override = overrides.find((candidate) => candidate.period === period);
  const elective = plan.electives.find(({ id }) => id === override?.electiveId);
  const ownSubject = override?.subject ?? elective?.name ?? null;
  const classSubject = lesson?.subject ?? null;
  const subject = ownSubject ?? classSubject;
  const isOverridden = ownSubject !== null;
  const cancelledBy = findCanceller(day, plan, period);
  const activeKind = subject === null ? "free" : "lesson";

  return {
    period,
    start: bell?.start ?? null,
    end: bell?.end ?? null,
    kind: cancelledBy ? "cancelled" : activeKind,
    subject,
    room: override?.room ?? (isOverridden ? elective?.room : lesson?.room) ?? null,
    memo: override?.memo ?? null,
    classSubject,
    examSubject: isExamDay && subject !== classSubject ? classSubject : null,
    electiveId: elective?.id ?? null,
    isOverridden,
    isElective: isOverridden && plan.hasClassTimetable,
    isMakeUp: !isOverridden && Boolean(lesson?.isMakeUp),
    cancelledBy,
  };
}

/**
 * Applies the student's plan to the class's day.
 * @param {Day} day
 * @param {TimetablePlan} plan
 * @returns {SchoolDay}
 */
export function mergeSchoolDay(day, plan) {
  const weekday = getISODay(parseISO(day.date));
  const personalStatus = plan.dayStatuses.find((status) => status.date === day.date);
  const status = resolveStatus(day, personalStatus);
  const bells = resolveBells(day, plan, personalStatus);
  const isOpen = status.kind === "normal" || status.kind === "exam";
  const overrides = plan.overrides.filter((override) => override.weekday === weekday);
  const periodNumbers = isOpen ? listPeriodNumbers(bells, day.lessons, overrides) : [];
  const isExamDay = status.kind === "exam";

  return {
    ...status,
    date: day.date,
    weekday,
    bellSource: bells.source,
    isUnpublished: isOpen && plan.hasClassTimetable && !day.isPublished,
    slots: periodNumbers.map((period) =>
      mergeSlot({ day, plan, overrides, period, bells, isExamDay }),
    ),
    events: day.events,
    meals: day.meals,
  };
}

/** Returns the class view: the day without the student's overrides, statuses and cancellations. */
export function mergeClassDay(day, plan) {
  return mergeSchoolDay(day, { ...plan, overrides: [], dayStatuses: [], cancellations: [] });
}

/** Returns the slots up to the last one in use; on an unpublished day, any slot may be in use. */
export function listScheduledSlots(schoolDay) {
  if (schoolDay.isUnpublished) {
    return schoolDay.slots;
  }
  const lastIndex = schoolDay.slots.findLastIndex((slot) => slot.kind !== "free");
  return schoolDay.slots.slice(0, lastIndex + 1);
}

export function listLessonSlots(schoolDay) {
  return schoolDay.slots.filter((slot) => slot.kind === "lesson");
}

/** Returns the lesson that starts the day. It is unknown until the day is published. */
export function findFirstLesson(schoolDay) {
  return schoolDay.isUnpublished
    ? undefined
    : listLessonSlots(schoolDay).find((slot) => slot.start !== null);
}

export function listCancelledSlots(schoolDay) {
  return schoolDay.slots.filter((slot) => slot.kind === "cancelled");
}

/**
 * Returns Monday to Friday of an ordinary week, for editing what repeats. Each weekday takes its
 * lessons from the first of `days` that is published and neither a holiday nor an exam day.
 * @returns {SchoolDay[]}
 */
export function buildTypicalWeek(days, plan) {
  const { periods } = plan.schoolBellSchedule;
  const weeklyPlan = { ...plan, dayStatuses: [], cancellations: [] };
  const status = { kind: "normal", label: null, cancelled: [] };

  return SCHOOL_WEEKDAYS.map((weekday) => {
    const candidates = days.filter((day) => getISODay(parseISO(day.date)) === weekday);
    const ordinaryDay = candidates.find(
      (day) => day.isPublished && !["holiday", "exam"].includes(day.status.kind),
    );
    const lessons = (ordinaryDay?.lessons ?? [])
      .filter((lesson) => isEditablePeriod(lesson.period))
      .map((lesson) => ({ ...lesson, isMakeUp: false }));
    const day = {
      ...candidates[0],
      status,
      periods,
      bellSource: "staff",
      isPublished: true,
      lessons,
    };
    return mergeSchoolDay(day, weeklyPlan);
  });
}
