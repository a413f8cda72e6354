import { validateBellSchedule } from "../../domain/bellSchedule";
import { i18n } from "../../i18n";
import { showToast } from "../../store/overlay.store";

/** Returns true if `periods` can be saved; otherwise names the first invalid period in a toast. */
export function checkBellSchedule(periods) {
  const [error] = validateBellSchedule(periods);
  if (error) {
    showToast(i18n.t("timetable:bells.invalid", { period: error.no }), "error");
  }
  return !error;
}
