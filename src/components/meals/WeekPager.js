import { useTranslation } from "react-i18next";

import { formatDateRange } from "../../i18n/format";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";

/** Moves `week`, a result of `useSelectedWeek`, on a screen whose header has a back arrow. */
export function WeekPager({ week }) {
  const { t } = useTranslation("timetable");

  return (
    <Row justify="space-between">
      <IconButton icon="arrow-back" label={t("previousWeek")} onPress={week.showPreviousWeek} />
      <AppText aria-live="polite" variant="label" align="center" maxScale={1.5}>
        {formatDateRange(week.weekStart, week.weekEnd)}
      </AppText>
      <IconButton icon="arrow-forward" label={t("nextWeek")} onPress={week.showNextWeek} />
    </Row>
  );
}
