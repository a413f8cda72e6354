import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";

export function BellEstimateNotice() {
  const { t } = useTranslation("timetable");

  return (
    <ListGroup>
      <ListRow
        icon="time"
        tone="exam"
        title={t("bells.estimate")}
        subtitle={t("bells.estimateAction")}
        onPress={() => router.push("/settings/bell-times")}
      />
    </ListGroup>
  );
}
