import { countDaysUntil } from "../../domain/exams";
import { i18n } from "../../i18n";
import { formatDate, formatDateRange } from "../../i18n/format";

export function getExamName(exam) {
  return exam.name ?? i18n.t("reviews:exam.unnamed");
}

/** "D-12" before `date`, "D-Day" on it, and the text of `pastKey` after it. */
export function formatCountdown(date, today, pastKey = "reviews:exam.underWay") {
  const dayCount = countDaysUntil(date, today);
  if (dayCount < 0) return i18n.t(pastKey);
  return dayCount === 0 ? "D-Day" : `D-${dayCount}`;
}

export function formatExamDates({ startDate, endDate }) {
  return startDate === endDate
    ? formatDate(startDate, "monthDayWeekday")
    : formatDateRange(startDate, endDate);
}
