import { i18n } from "../../i18n";

/** Formats a duration such as "45 min", "2 h" or "1 h 30 min". */
export function formatMinutes(totalMinutes) {
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (values.hours === 0) {
    return i18n.t("focus:duration.minutes", values);
  }
  return i18n.t(
    values.minutes === 0 ? "focus:duration.hours" : "focus:duration.hoursMinutes",
    values,
  );
}
