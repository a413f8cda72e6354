import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "../IconButton";

export function SettingsButton() {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="settings-outline"
      label={t("settings")}
      onPress={() => router.push("/settings")}
    />
  );
}
