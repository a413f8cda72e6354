import { useTranslation } from "react-i18next";

import { useUnsentAnswers } from "../../hooks/quizzes/useAnswerDraft";
import { useQuiz, useQuizResults } from "../../hooks/quizzes/useQuizQueries";
import { useStartQuiz } from "../../hooks/quizzes/useStartQuiz";
import { useIsOnline } from "../../hooks/useIsOnline";
import { retryQuizPreparation } from "../../services/quizzes.service";
import { EmptyState } from "../EmptyState";
import { QueryPlaceholder } from "../QueryState";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { GradingScreen } from "./GradingScreen";
import { QuestionsScreen } from "./QuestionsScreen";
import { formatQuizTitle } from "./quizText";
import { ResultsScreen } from "./ResultsScreen";
import { WorkInProgress } from "./WorkInProgress";

function QuizResults({ quiz }) {
  const query = useQuizResults(quiz.id);
  return (
    <ResultsScreen title={formatQuizTitle(quiz)} query={query} isRetry={quiz.kind === "retry"} />
  );
}

/** A quiz that has no question to ask: preparing, failed, or emptied by reports. */
function UnavailableQuiz({ quiz }) {
  const { t } = useTranslation("quizzes");
  const isOnline = useIsOnline();
  const retry = useStartQuiz(retryQuizPreparation);

  if (quiz.status === "preparing" || retry.isPending) {
    const message = t(isOnline ? "preparing.message" : "common:states.offlineMessage");
    return <WorkInProgress title={t("preparing.title")} message={message} />;
  }
  if (quiz.status === "failed" && quiz.error === "ai_unavailable") {
    return (
      <EmptyState
        icon="alert-circle"
        tone="exam"
        title={t("preparing.failedTitle")}
        message={t("preparing.failedMessage")}
        actionLabel={t("common:retry")}
        actionIcon="refresh"
        onAction={() => retry.mutate(quiz.id)}
      />
    );
  }
  return (
    <EmptyState
      icon="document-text"
      tone="notes"
      title={t("preparing.emptyTitle")}
      message={t(quiz.status === "failed" ? "preparing.tooShort" : "preparing.allRemoved")}
      actionLabel={t("common:done")}
      onAction={navigateBack}
    />
  );
}

export function QuizScreen({ quizId }) {
  const { t } = useTranslation("quizzes");
  const query = useQuiz(quizId);
  const unsentAnswers = useUnsentAnswers({ quizId });
  const quiz = query.data;
  const title = quiz && formatQuizTitle(quiz);

  if (unsentAnswers) {
    return <GradingScreen title={title} write={unsentAnswers} />;
  }
  if (quiz?.isCompleted) {
    return <QuizResults quiz={quiz} />;
  }
  if (quiz?.questions.length > 0) {
    return (
      <QuestionsScreen
        title={title}
        questions={quiz.questions}
        target={{ quizId }}
        draftId={quizId}
        notice={quiz.error && t(`shortfall.${quiz.error}`, { count: quiz.questions.length })}
      />
    );
  }
  return (
    <Screen title={t("title")} subtitle={title} backKind="close">
      {quiz ? <UnavailableQuiz quiz={quiz} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
