import { formatDate } from "../../i18n/format";

function describeMorningSummary(summary, t) {
  const { slot, isExamDay, hasChangedBells, cancelledPeriods, makeUpPeriods, flaggedDishNames } =
    summary;
  const lines = [
    isExamDay && t("morningSummary.exam"),
    hasChangedBells && !isExamDay && t("morningSummary.changedBells"),
    slot && t("morningSummary.firstClass", { time: slot.start, subject: getSubject(slot) }),
    cancelledPeriods.length > 0 &&
      t("morningSummary.cancelled", { periods: cancelledPeriods.join(", ") }),
    makeUpPeriods.length > 0 && t("morningSummary.makeUp", { periods: makeUpPeriods.join(", ") }),
    flaggedDishNames.length > 0 &&
      t("morningSummary.allergies", { dishes: flaggedDishNames.join(", ") }),
  ];
  return {
    title: t("morningSummary.title"),
    body: lines.filter(Boolean).join("\n"),
    path: "/student/home",
  };
}

function getSubject(slot) {
  return slot.examSubject ?? slot.subject;
}

const DESCRIBERS = {
  morningSummary: describeMorningSummary,
  focusEnd: ({ focusSession }, t) => ({
    title: t("focus:completed", { count: focusSession.plannedMin }),
    body: t("focusEnd.body"),
    path: "/student/focus",
  }),
  nextClass: ({ slot }, t) => ({
    title: t("nextClass.title", { period: slot.period, subject: getSubject(slot) }),
    body: [slot.start, !slot.examSubject && slot.room, slot.memo].filter(Boolean).join(" · "),
    path: "/student/timetable",
  }),
  deadline: ({ assessment }, t) => ({
    title: assessment.title,
    body: t("deadline.body", { date: formatDate(assessment.dueAt, "dateTime") }),
    path: `/student/assessments/${assessment.id}`,
  }),
  review: (_reminder, t) => ({
    title: t("review.title"),
    body: t("review.body"),
    path: "/student/review",
  }),
};

/**
 * Adds the text and the route to a planned reminder. `t` is bound to the "reminders" namespace.
 * @returns {import("../../device/notifications").Reminder}
 */
export function describeReminder(reminder, t) {
  return { date: reminder.date, ...DESCRIBERS[reminder.kind](reminder, t) };
}
