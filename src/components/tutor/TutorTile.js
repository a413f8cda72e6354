import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Tile } from "../Tile";

export function TutorTile() {
  const { t } = useTranslation("tutor");

  return (
    <Tile
      icon="chatbubble-ellipses"
      tone="tutor"
      value={t("title")}
      label={t("tileLabel")}
      onPress={() => router.push("/student/tutor")}
    />
  );
}
