import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDailyReview } from "../../hooks/reviews/useReviewQueries";
import { Tile } from "../Tile";

export function ReviewTile() {
  const { t } = useTranslation("reviews");
  const review = useDailyReview().data;
  const isDone = review?.items.length === 0 && review.answeredCount > 0;
  const countText = review ? t("review.tileCount", { count: review.items.length }) : "–";

  return (
    <Tile
      icon={isDone ? "checkmark-done" : "refresh"}
      tone="notes"
      value={isDone ? t("review.done") : countText}
      label={t("review.title")}
      onPress={() => router.push("/student/review")}
    />
  );
}
