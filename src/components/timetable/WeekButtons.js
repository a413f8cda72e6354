import { useTranslation } from "react-i18next";

import { FloatingButton } from "../FloatingButton";
import { IconButton } from "../IconButton";

/** The header actions that move `week`, a result of `useSelectedWeek`. */
export function WeekButtons({ week }) {
  const { t } = useTranslation("timetable");

  return (
    <>
      <IconButton icon="chevron-back" label={t("previousWeek")} onPress={week.showPreviousWeek} />
      <IconButton icon="chevron-forward" label={t("nextWeek")} onPress={week.showNextWeek} />
    </>
  );
}

/** A floating button back to the current week. */
export function CurrentWeekButton({ week, tone }) {
  const { t } = useTranslation("timetable");
  return (
    <FloatingButton icon="today" tone={tone} label={t("thisWeek")} onPress={week.showCurrentWeek} />
  );
}
