import { useTranslation } from "react-i18next";

import { useProgress } from "../../hooks/quizzes/useQuizQueries";
import { Tile } from "../Tile";
import { openWrongAnswers } from "./quizRoutes";

export function WrongAnswersTile() {
  const { t } = useTranslation("quizzes");

  return (
    <Tile
      icon="reader"
      tone="exam"
      value={useProgress().data?.openWrongItemCount ?? "–"}
      label={t("notebook.shortTitle")}
      onPress={openWrongAnswers}
    />
  );
}
