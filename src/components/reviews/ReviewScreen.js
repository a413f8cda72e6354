import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUnsentAnswers } from "../../hooks/quizzes/useAnswerDraft";
import { useDailyReview, useReviewResults } from "../../hooks/reviews/useReviewQueries";
import { useToday } from "../../hooks/useToday";
import { formatDate } from "../../i18n/format";
import { Badge } from "../Badge";
import { Banner } from "../Banner";
import { EmptyState } from "../EmptyState";
import { IconButton } from "../IconButton";
import { QueryState } from "../QueryState";
import { GradingScreen } from "../quizzes/GradingScreen";
import { QuestionsScreen } from "../quizzes/QuestionsScreen";
import { openEmptyQuizSetup } from "../quizzes/quizRoutes";
import { ResultsScreen } from "../quizzes/ResultsScreen";
import { SubjectBadge } from "../quizzes/SubjectBadge";
import { Screen } from "../Screen";
import { describeNextReview } from "./reviewText";

const REASON_BADGES = {
  exam: { icon: "flag", tone: "exam" },
  tomorrow: { icon: "calendar", tone: "timetable" },
  weak: { icon: "alert-circle", tone: "exam" },
};

function QuestionBadges({ question: { subject, reason } }) {
  const { t } = useTranslation("reviews");

  return (
    <>
      <SubjectBadge subject={subject} />
      {reason in REASON_BADGES && (
        <Badge {...REASON_BADGES[reason]} label={t(`review.reasons.${reason}`)} />
      )}
    </>
  );
}

function ReminderButton() {
  const { t } = useTranslation("reviews");

  return (
    <IconButton
      icon="notifications-outline"
      label={t("review.reminder")}
      onPress={() => router.push("/settings/notifications")}
    />
  );
}

function FinishedReview({ review }) {
  const { t } = useTranslation("reviews");

  return (
    <ResultsScreen
      title={t("review.title")}
      query={useReviewResults(review.date)}
      actions={<ReminderButton />}
      banner={
        <Banner
          icon="checkmark-done-circle"
          tone="success"
          title={t("review.allDone")}
          message={describeNextReview(review)}
        />
      }
    />
  );
}

export function ReviewScreen() {
  const { t } = useTranslation("reviews");
  const today = useToday();
  const query = useDailyReview();
  const unsentAnswers = useUnsentAnswers({ reviewDate: today });
  const review = query.data;

  if (unsentAnswers) {
    return <GradingScreen title={t("review.title")} write={unsentAnswers} />;
  }
  if (review?.items.length > 0) {
    return (
      <QuestionsScreen
        title={t("review.title")}
        questions={review.items}
        target={{ reviewDate: today }}
        // One draft for every day, so that answers given before midnight are not lost.
        draftId="review"
        renderBadges={(question) => <QuestionBadges question={question} />}
      />
    );
  }
  if (review?.answeredCount > 0) {
    return <FinishedReview review={review} />;
  }
  return (
    <Screen
      title={t("review.title")}
      subtitle={formatDate(today, "longDate")}
      actions={<ReminderButton />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="checkmark-done"
            tone="notes"
            title={t("review.nothingDue")}
            message={describeNextReview(review)}
            actionLabel={t("quizzes:setup.title")}
            onAction={openEmptyQuizSetup}
          />
        )}
      </QueryState>
    </Screen>
  );
}
