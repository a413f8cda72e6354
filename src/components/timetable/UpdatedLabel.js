import { useTranslation } from "react-i18next";

import { toDateKey } from "../../domain/schoolCalendar";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useToday } from "../../hooks/useToday";
import { formatDate } from "../../i18n/format";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Layout";

/** Tells when the cached data of `query` was loaded, while it cannot be refreshed. */
export function UpdatedLabel({ query }) {
  const { t } = useTranslation("timetable");
  const isOnline = useIsOnline();
  const today = useToday();

  if (query.data === undefined || (isOnline && !query.isError)) {
    return null;
  }
  const isFromToday = toDateKey(query.dataUpdatedAt) >= today;
  return (
    <Row gap="xs" justify="center">
      <Icon name="cloud-offline-outline" size={15} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t("updatedAt", {
          time: formatDate(query.dataUpdatedAt, isFromToday ? "time" : "dateTime"),
        })}
      </AppText>
    </Row>
  );
}
