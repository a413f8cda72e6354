import { useTranslation } from "react-i18next";

import { useExams } from "../../hooks/reviews/useReviewQueries";
import { useToday } from "../../hooks/useToday";
import { Tile } from "../Tile";
import { openExam, openExamList } from "./examRoutes";
import { formatCountdown, getExamName } from "./examText";

export function ExamTile() {
  const { t } = useTranslation("reviews");
  const today = useToday();
  const exams = useExams().data;
  const nextExam = exams?.[0];

  if (!nextExam) {
    const value = exams ? t("common:add") : "–";
    return (
      <Tile icon="flag" tone="exam" value={value} label={t("exam.next")} onPress={openExamList} />
    );
  }
  return (
    <Tile
      icon="flag"
      tone="exam"
      value={formatCountdown(nextExam.startDate, today)}
      label={getExamName(nextExam)}
      onPress={() => openExam(nextExam)}
    />
  );
}
