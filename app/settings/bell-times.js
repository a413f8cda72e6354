import { useTranslation } from "react-i18next";

import { BellTimesScreen } from "../../src/components/timetable/BellTimesScreen";
import { closeWithSavedToast } from "../../src/components/timetable/closeWithSavedToast";

export default function BellTimeSettingsScreen() {
  const { t } = useTranslation("timetable");

  return (
    <BellTimesScreen
      screenProps={{ title: t("bells.title") }}
      submitLabel={t("common:save")}
      onSaved={closeWithSavedToast}
    />
  );
}
