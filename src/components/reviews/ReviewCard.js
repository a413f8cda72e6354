import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDailyReview, usePrefetchNextReview } from "../../hooks/reviews/useReviewQueries";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { describeNextReview } from "./reviewText";

/** Today's review in the Study tab. It appears once the student has a question scheduled. */
export function ReviewCard() {
  const { t } = useTranslation("reviews");
  const review = useDailyReview().data;
  usePrefetchNextReview();

  if (!review || (review.items.length === 0 && review.nextDueDate === null)) {
    return null;
  }
  const count = review.items.length;
  const subjects = new Set(review.items.map((question) => question.subject));
  const summary = [t("quizzes:questionCount", { count }), ...subjects].join(" · ");
  const emptyTitle = t(review.answeredCount > 0 ? "review.allDone" : "review.nothingDue");

  return (
    <ListGroup>
      <ListRow
        icon={count > 0 ? "refresh" : "checkmark-done"}
        tone={count > 0 ? "notes" : "success"}
        title={count > 0 ? t("review.title") : emptyTitle}
        subtitle={count > 0 ? summary : describeNextReview(review)}
        onPress={() => router.push("/student/review")}
      />
    </ListGroup>
  );
}
