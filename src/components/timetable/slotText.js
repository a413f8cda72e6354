import { i18n } from "../../i18n";
import { formatDate } from "../../i18n/format";

export const DAY_KIND_ICONS = { holiday: "sunny", weekend: "cafe", exam: "flag" };

export function formatPeriod(period) {
  return i18n.t("timetable:period", { period });
}

/** Returns text such as "Periods 5, 6 cancelled", or null when `slots` is empty. */
export function formatCancellations(slots) {
  const periods = slots.map(({ period }) => period).join(", ");
  return slots.length > 0
    ? i18n.t("timetable:cancelledPeriods", { periods, count: slots.length })
    : null;
}

export function formatTimeRange({ start, end }) {
  return start ? `${start}–${end}` : null;
}

/** Joins the parts that are present, for display. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(" · ");
}

export function getSlotTitle(schoolDay, slot) {
  const emptyKey = schoolDay.isUnpublished ? "timetable:unpublished" : "timetable:free";
  return slot.subject ?? i18n.t(emptyKey);
}

/** Returns a day's status, such as "Holiday", or null on an ordinary day. */
export function getDayKindText(schoolDay) {
  return schoolDay.kind === "normal" ? null : i18n.t(`timetable:dayKinds.${schoolDay.kind}`);
}

/** Returns the accessible name of a cell: everything that its text, icons and colours convey. */
export function describeSlot(schoolDay, slot, isCurrent) {
  const parts = [
    `${formatDate(schoolDay.date, "weekday")} ${formatPeriod(slot.period)}`,
    slot.kind === "cancelled" && i18n.t("timetable:cancelled"),
    getSlotTitle(schoolDay, slot),
    slot.room,
    slot.isElective && i18n.t("timetable:mySubject"),
    slot.examSubject && i18n.t("timetable:examSubject", { subject: slot.examSubject }),
    slot.isMakeUp && i18n.t("timetable:makeUp"),
    formatTimeRange(slot),
    slot.memo,
    isCurrent && i18n.t("timetable:now"),
  ];
  return parts.filter(Boolean).join(", ");
}
