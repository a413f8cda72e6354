import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useStartQuiz } from "../../hooks/quizzes/useStartQuiz";
import { useExams, useExamUnits } from "../../hooks/reviews/useReviewQueries";
import { useToday } from "../../hooks/useToday";
import { getErrorMessage } from "../../i18n/errors";
import { createExamQuiz } from "../../services/reviews.service";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { IconButton } from "../IconButton";
import { QueryState } from "../QueryState";
import { DEFAULT_QUESTION_COUNT, QuestionCountPicker } from "../quizzes/QuestionCountPicker";
import { openQuiz } from "../quizzes/quizRoutes";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { Sheet } from "../Sheet";
import { returnToExamList } from "./examRoutes";
import { ExamScope } from "./ExamScope";
import { ExamSheet } from "./ExamSheet";
import { ExamSummaryCard } from "./ExamSummaryCard";
import { getExamName } from "./examText";

function PracticeSheet({ exam, onClose }) {
  const { t } = useTranslation("reviews");
  const date = useToday();
  const [questionCount, setQuestionCount] = useState(DEFAULT_QUESTION_COUNT);
  const start = useStartQuiz(createExamQuiz, (quiz) => {
    onClose();
    openQuiz(quiz);
  });

  return (
    <Sheet
      title={t("exam.practice")}
      subtitle={t("exam.practiceScope")}
      onClose={onClose}
      footer={
        <Button
          tone="notes"
          icon="play"
          label={t("quizzes:setup.start")}
          isLoading={start.isPending}
          onPress={() => start.mutate({ examId: exam.id, date, questionCount })}
        />
      }
    >
      <QuestionCountPicker value={questionCount} onChange={setQuestionCount} />
    </Sheet>
  );
}

function ExamDetail({ exam, refetchExams }) {
  const { t } = useTranslation("reviews");
  const [sheetName, setSheetName] = useState(null);
  const unitsQuery = useExamUnits(exam);
  const hasScope = exam.subjects.length > 0;
  const units = (hasScope && unitsQuery.data) || [];
  // The server answers 404 until a queued first plan reaches it.
  const unitsError = !unitsQuery.data && unitsQuery.error?.status !== 404 && unitsQuery.error;
  const closeSheet = () => setSheetName(null);

  return (
    <Screen
      title={getExamName(exam)}
      actions={
        <>
          {!exam.isFromCalendar && (
            <IconButton
              icon="create-outline"
              label={t("exam.edit")}
              onPress={() => setSheetName("edit")}
            />
          )}
          <IconButton icon="list" label={t("exam.listTitle")} onPress={returnToExamList} />
        </>
      }
      onRefresh={() => Promise.all([refetchExams(), unitsQuery.refetch()])}
      footer={
        units.length > 0 && (
          <Button
            tone="notes"
            icon="shuffle"
            label={t("exam.practice")}
            onPress={() => setSheetName("practice")}
          />
        )
      }
    >
      <ExamSummaryCard exam={exam} units={units} />
      {unitsError && <Banner tone="neutral" message={getErrorMessage(unitsError)} />}
      <ExamScope exam={exam} units={units} />
      {sheetName === "edit" && (
        <ExamSheet exam={exam} onDeleted={navigateBack} onClose={closeSheet} />
      )}
      {sheetName === "practice" && <PracticeSheet exam={exam} onClose={closeSheet} />}
    </Screen>
  );
}

export function ExamScreen({ examId }) {
  const { t } = useTranslation("reviews");
  const query = useExams();
  const exam = query.data?.find(({ id }) => id === examId);

  if (exam) {
    return <ExamDetail exam={exam} refetchExams={query.refetch} />;
  }
  return (
    <Screen title={t("exam.unnamed")}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="flag"
            tone="exam"
            title={t("errors.exam_not_found")}
            actionLabel={t("exam.listTitle")}
            onAction={returnToExamList}
          />
        )}
      </QueryState>
    </Screen>
  );
}
