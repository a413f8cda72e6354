import { MAX_PERIOD_COUNT } from "./bellSchedule";

/**
 * The student's own layer over the class timetable. Each edit here mirrors one API write, so that
 * a queued write shows before the server has it.
 *
 * @typedef {import("../services/schema").components["schemas"]["TimetablePlan"]} TimetablePlan
 * @typedef {{weekday: number, period: number}} Cell
 */

const EMPTY_OVERRIDE_FIELDS = { electiveId: null, subject: null, room: null, memo: null };

/** School files can have a period 0 or one above the maximum, which the plan cannot refer to. */
export function isEditablePeriod(period) {
  return period >= 1 && period <= MAX_PERIOD_COUNT;
}

function isSameCell(first, second) {
  return first.weekday === second.weekday && first.period === second.period;
}

/** Returns a complete override for `cell`. With no `fields`, it restores the class's lesson. */
export function createOverride({ weekday, period }, fields = {}) {
  return { weekday, period, ...EMPTY_OVERRIDE_FIELDS, ...fields };
}

function isEmptyOverride(override) {
  return Object.keys(EMPTY_OVERRIDE_FIELDS).every((field) => override[field] === null);
}

export function findOverride(plan, cell) {
  return plan.overrides.find((override) => isSameCell(override, cell));
}

export function listElectiveCells(plan, electiveId) {
  return plan.overrides
    .filter((override) => override.electiveId === electiveId)
    .map(({ weekday, period }) => ({ weekday, period }))
    .sort((first, second) => first.weekday - second.weekday || first.period - second.period);
}

/** Returns the override that puts the elective in `cell`, or none if null. The memo stays. */
export function assignElectiveCell(plan, electiveId, cell) {
  return createOverride(cell, { electiveId, memo: findOverride(plan, cell)?.memo ?? null });
}

export function toggleElectiveCell(plan, electiveId, cell) {
  const isAssigned = findOverride(plan, cell)?.electiveId === electiveId;
  return assignElectiveCell(plan, isAssigned ? null : electiveId, cell);
}

/** True when either the class's timetable or the student's own entries give at least one lesson. */
export function hasTimetable(plan) {
  return (
    plan.hasClassTimetable ||
    plan.overrides.some((override) => override.subject !== null || override.electiveId !== null)
  );
}

/** Returns the bells of an ordinary day and their source: "student", "staff" or "estimate". */
export function getRegularBells(plan) {
  return plan.bellSchedule
    ? { periods: plan.bellSchedule, source: "student" }
    : plan.schoolBellSchedule;
}

export function withOverrides(plan, overrides) {
  const otherOverrides = plan.overrides.filter(
    (existing) => !overrides.some((override) => isSameCell(override, existing)),
  );
  const savedOverrides = overrides.filter((override) => !isEmptyOverride(override));
  return { ...plan, overrides: [...otherOverrides, ...savedOverrides] };
}

export function withElective(plan, elective) {
  const isNew = !plan.electives.some(({ id }) => id === elective.id);
  const electives = isNew
    ? [...plan.electives, elective]
    : plan.electives.map((existing) => (existing.id === elective.id ? elective : existing));
  return { ...plan, electives };
}

export function withoutElective(plan, electiveId) {
  const clearedOverrides = listElectiveCells(plan, electiveId).map((cell) =>
    assignElectiveCell(plan, null, cell),
  );
  return {
    ...withOverrides(plan, clearedOverrides),
    electives: plan.electives.filter(({ id }) => id !== electiveId),
  };
}

export function withoutDayStatus(plan, date) {
  return { ...plan, dayStatuses: plan.dayStatuses.filter((status) => status.date !== date) };
}

export function withDayStatus(plan, dayStatus) {
  const { dayStatuses } = withoutDayStatus(plan, dayStatus.date);
  return { ...plan, dayStatuses: [...dayStatuses, dayStatus] };
}

export function withoutCancellation(plan, { date, period }) {
  const cancellations = plan.cancellations.filter(
    (cancellation) => cancellation.date !== date || cancellation.period !== period,
  );
  return { ...plan, cancellations };
}

export function withCancellation(plan, cancellation) {
  const { cancellations } = withoutCancellation(plan, cancellation);
  return { ...plan, cancellations: [...cancellations, cancellation] };
}

export function withElectiveReview(plan, keepElectives) {
  const clearedFields = keepElectives ? {} : { electives: [], overrides: [] };
  return { ...plan, ...clearedFields, needsElectiveReview: false };
}

/** Returns the text of the cell sheet's fields. A blank subject follows the class's lesson. */
export function getCellFields(plan, cell) {
  const override = findOverride(plan, cell);
  const elective = plan.electives.find(({ id }) => id === override?.electiveId);
  return {
    subject: override?.subject ?? elective?.name ?? "",
    room: override?.room ?? elective?.room ?? "",
    memo: override?.memo ?? "",
  };
}

/** The inverse of `getCellFields`. An elective's name links the cell to that elective. */
export function buildCellOverride(plan, cell, fields) {
  const subject = fields.subject.trim() || null;
  const room = fields.room.trim() || null;
  const elective = plan.electives.find(({ name }) => name === subject);
  return createOverride(cell, {
    electiveId: elective?.id ?? null,
    subject: elective ? null : subject,
    room: room === elective?.room ? null : room,
    memo: fields.memo.trim() || null,
  });
}
