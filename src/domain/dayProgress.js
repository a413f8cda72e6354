import { getPeriodState } from "./periodState";
import { isActivity } from "./subjectStyle";
import { parseTime } from "./timeOfDay";
import { listLessonSlots, listScheduledSlots } from "./timetableMerge";

/**
 * @typedef {import("./timetableMerge").SchoolDay} SchoolDay
 * @typedef {import("./timetableMerge").Slot} Slot
 *
 * @typedef {object} DayProgress
 * @property {import("./periodState").PeriodState["kind"] | "holiday" | "weekend" | "noClasses"} kind
 * @property {string | null} start
 * @property {string | null} end The next bell, or null when there is nothing to count down to.
 * @property {Slot | null} currentSlot
 * @property {Slot | null} nextSlot The next lesson; cancelled and free periods are skipped.
 */

const INACTIVE_FIELDS = { start: null, end: null, currentSlot: null, nextSlot: null };

function hasBells(slot) {
  return slot.start !== null;
}

/** Without published lessons or an exam's subjects, the bells are all that is known. */
function listActiveSlots(schoolDay) {
  const scheduledSlots = listScheduledSlots(schoolDay);
  const isExamWithoutSubjects = schoolDay.kind === "exam" && scheduledSlots.length === 0;
  return (isExamWithoutSubjects ? schoolDay.slots : scheduledSlots).filter(hasBells);
}

/**
 * Returns where `minuteOfDay` falls in the student's day.
 * @param {SchoolDay} schoolDay
 * @returns {DayProgress}
 */
export function getDayProgress(schoolDay, minuteOfDay) {
  if (schoolDay.kind === "holiday" || schoolDay.kind === "weekend") {
    return { ...INACTIVE_FIELDS, kind: schoolDay.kind };
  }
  const slots = listActiveSlots(schoolDay);
  if (slots.length === 0) {
    return { ...INACTIVE_FIELDS, kind: "noClasses" };
  }

  const periods = slots.map(({ period, start, end }) => ({ no: period, start, end }));
  const { kind, start, end, period } = getPeriodState(periods, minuteOfDay);
  const currentSlot = slots.find((slot) => slot.period === period?.no) ?? null;
  const nextSlot =
    slots.find((slot) => slot.kind === "lesson" && parseTime(slot.start) > minuteOfDay) ?? null;
  return { kind, start, end, currentSlot, nextSlot };
}

/** Returns the lessons that have ended, latest first, one for each subject that can have notes. */
export function listFinishedLessons(schoolDay, minuteOfDay) {
  const finishedSlots = listLessonSlots(schoolDay)
    .filter((slot) => hasBells(slot) && parseTime(slot.end) <= minuteOfDay)
    .filter((slot) => !isActivity(slot.subject))
    .reverse();
  return finishedSlots.filter(
    (slot, index) => finishedSlots.findIndex(({ subject }) => subject === slot.subject) === index,
  );
}

/** Returns the first day after `date` on which the student has, or may have, lessons. */
export function findNextSchoolDay(schoolDays, date) {
  const nextSchoolDay = schoolDays.find(
    (schoolDay) =>
      schoolDay.date > date && (schoolDay.isUnpublished || listLessonSlots(schoolDay).length > 0),
  );
  return nextSchoolDay ?? null;
}

/** Returns the latest start or end of `slots` that is not after `minuteOfDay`, or -1. */
export function getLastBellMinute(slots, minuteOfDay) {
  const bellMinutes = slots
    .filter(hasBells)
    .flatMap(({ start, end }) => [start, end].map(parseTime));
  return Math.max(-1, ...bellMinutes.filter((bellMinute) => bellMinute <= minuteOfDay));
}
