import { useTranslation } from "react-i18next";

import { useProgress } from "../../hooks/quizzes/useQuizQueries";
import { Tile } from "../Tile";
import { openWeakStandards } from "./quizRoutes";

export function WeakStandardsTile() {
  const { t } = useTranslation("quizzes");

  return (
    <Tile
      icon="stats-chart"
      tone="timetable"
      value={useProgress().data?.weakStandardCount ?? "–"}
      label={t("standards.title")}
      onPress={openWeakStandards}
    />
  );
}
