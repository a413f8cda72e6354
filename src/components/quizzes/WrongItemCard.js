import { useTranslation } from "react-i18next";

import { setWrongItemStatus } from "../../services/quizzes.service";
import { showToast } from "../../store/overlay.store";
import { SPACING } from "../../theme";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { Card } from "../Card";
import { Row } from "../Layout";
import { AnswerExplanation, QuestionLinks } from "./AnswerExplanation";
import { QuestionStem } from "./QuestionStem";
import { SubjectBadge } from "./SubjectBadge";

export function WrongItemCard({ item, onRetry }) {
  const { t } = useTranslation("quizzes");
  const isMastered = item.status === "mastered";

  async function toggleStatus() {
    const status = isMastered ? "open" : "mastered";
    await setWrongItemStatus(item.questionId, status);
    showToast(t(`notebook.moved.${status}`));
  }

  return (
    <Card style={{ gap: SPACING.md }}>
      <Row wrap gap="xs">
        <SubjectBadge subject={item.source.subject} />
        <Badge
          icon="close"
          tone="exam"
          label={t("notebook.missCount", { count: item.missCount })}
        />
        {isMastered && <Badge icon="ribbon" tone="success" label={t("notebook.mastered")} />}
        {!isMastered && item.correctStreak > 0 && (
          <Badge icon="checkmark" tone="success" label={t("notebook.oneMore")} />
        )}
      </Row>
      <QuestionStem stem={item.stem} />
      <AnswerExplanation item={item} result="wrong" />
      <QuestionLinks canAskTutor item={item} />
      <Row wrap>
        <Button
          grow
          isCompact
          variant="tinted"
          tone="notes"
          icon="refresh"
          label={t("notebook.retry")}
          onPress={() => onRetry(item)}
        />
        <Button
          grow
          isCompact
          variant="tinted"
          tone={isMastered ? "neutral" : "success"}
          icon={isMastered ? "arrow-undo" : "checkmark-done"}
          label={t(isMastered ? "notebook.reopen" : "notebook.markMastered")}
          onPress={toggleStatus}
        />
      </Row>
    </Card>
  );
}
