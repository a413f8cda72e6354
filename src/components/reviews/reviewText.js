import { countDaysUntil } from "../../domain/exams";
import { i18n } from "../../i18n";
import { formatDate } from "../../i18n/format";

export function describeNextReview({ date, nextDueDate }) {
  if (nextDueDate === null) return i18n.t("reviews:review.howItStarts");
  if (countDaysUntil(nextDueDate, date) === 1) return i18n.t("reviews:review.nextTomorrow");
  return i18n.t("reviews:review.nextOn", { date: formatDate(nextDueDate, "monthDayWeekday") });
}
