import { useTranslation } from "react-i18next";

import { SCHOOL_WEEKDAYS } from "../../domain/schoolCalendar";
import { RADIUS } from "../../theme";
import { Column, Row } from "../Layout";
import { SkeletonBlock } from "../Skeleton";
import { useGridRowHeight } from "./gridMetrics";

const ROW_COUNT = 7;

export function WeekGridSkeleton() {
  const { t } = useTranslation();
  const rowHeight = useGridRowHeight();

  return (
    <Row accessible role="progressbar" aria-label={t("loading")} gap="xs">
      {SCHOOL_WEEKDAYS.map((weekday) => (
        <Column key={weekday} gap="xs" grow>
          <SkeletonBlock height={30} radius={RADIUS.iconSquare} />
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <SkeletonBlock key={index} height={rowHeight} radius={RADIUS.iconSquare} />
          ))}
        </Column>
      ))}
    </Row>
  );
}
