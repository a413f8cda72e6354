import { useTranslation } from "react-i18next";

import { AllergiesScreen } from "../../src/components/meals/AllergiesScreen";
import { closeWithSavedToast } from "../../src/components/timetable/closeWithSavedToast";

export default function AllergySettingsScreen() {
  const { t } = useTranslation("meals");

  return (
    <AllergiesScreen
      screenProps={{ title: t("allergies.title") }}
      submitLabel={t("common:save")}
      onSaved={closeWithSavedToast}
    />
  );
}
