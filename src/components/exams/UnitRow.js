import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useStartQuiz } from "../../hooks/quizzes/useStartQuiz";
import { createRetryQuiz } from "../../services/quizzes.service";
import { createExamQuiz } from "../../services/reviews.service";
import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { Column, Row } from "../Layout";
import { openSubject } from "../notes/noteRoutes";
import { openQuiz } from "../quizzes/quizRoutes";

export const READINESS_BADGES = {
  solid: { icon: "checkmark-circle", tone: "success" },
  weak: { icon: "alert-circle", tone: "exam" },
  untested: { icon: "ellipse-outline", tone: "neutral" },
};

function NextActionButton({ examId, progress }) {
  const { t } = useTranslation("reviews");
  const { subject, unit, nextAction, openWrongCount } = progress;
  const startQuiz = useStartQuiz(createExamQuiz, openQuiz);
  const startRetry = useStartQuiz(createRetryQuiz, openQuiz);
  const handlers = {
    quiz: () => startQuiz.mutate({ examId, subject, unit }),
    retry: () => startRetry.mutate({ subject, unit, status: "open" }),
    read: () => openSubject(subject),
  };
  const label = t(`unit.actions.${nextAction}`, { count: openWrongCount });

  return (
    <Button
      isCompact
      variant="tinted"
      tone={nextAction === "read" ? "neutral" : "notes"}
      label={label}
      aria-label={`${label}, ${unit}`}
      isLoading={startQuiz.isPending || startRetry.isPending}
      onPress={handlers[nextAction]}
    />
  );
}

/** A unit in an exam's scope. `progress` is undefined while loading, or if it has no notes. */
export function UnitRow({ examId, name, progress }) {
  const { t } = useTranslation("reviews");
  const { isLargeText } = useTheme();
  const Container = isLargeText ? Column : Row;

  return (
    <Container gap="md" style={styles.row}>
      <Column gap="xs" grow={!isLargeText}>
        <AppText weight="semibold">{name}</AppText>
        {progress && (
          <Row wrap>
            <Badge
              {...READINESS_BADGES[progress.readiness]}
              label={t(`unit.readiness.${progress.readiness}`)}
            />
            <AppText isTabular variant="caption" color="textSecondary">
              {progress.total > 0
                ? t("unit.counts", { correct: progress.correct, total: progress.total })
                : t("notes:noteCount", { count: progress.noteCount })}
            </AppText>
          </Row>
        )}
      </Column>
      {progress && <NextActionButton examId={examId} progress={progress} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
