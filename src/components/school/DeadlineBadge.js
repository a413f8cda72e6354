import { useTranslation } from "react-i18next";

import { countDaysUntil, hasDeadlinePassed } from "../../domain/deadlines";
import { Badge } from "../Badge";

const URGENT_DAY_COUNT = 3;

export function DeadlineBadge({ deadline, now }) {
  const { t } = useTranslation("assessments");
  const count = countDaysUntil(deadline, now);

  if (hasDeadlinePassed(deadline, now)) {
    return <Badge icon="time" label={t("deadline.passed")} />;
  }
  return (
    <Badge
      icon="time"
      tone={count <= URGENT_DAY_COUNT ? "exam" : "school"}
      label={count === 0 ? t("deadline.today") : t("deadline.daysLeft", { count })}
    />
  );
}
