import { useTranslation } from "react-i18next";

import { countResults } from "../../domain/questions";
import { createStylesHook, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { ProgressRing } from "../ProgressRing";
import { RESULT_APPEARANCES } from "./quizText";

function describeOutcome(t, items, counts, isRetry) {
  if (isRetry) {
    const masteredCount = items.filter((item) => item.notebookStatus === "mastered").length;
    return masteredCount > 0
      ? t("results.mastered", { count: masteredCount })
      : t("notebook.masteryRule");
  }
  if (counts.wrong > 0) return t("results.savedToNotebook", { count: counts.wrong });
  return t(counts.pending > 0 ? "results.pendingNote" : "results.perfect");
}

export function ScoreCard({ items, isRetry }) {
  const styles = useStyles();
  const { t } = useTranslation("quizzes");
  const counts = countResults(items);

  return (
    <Card style={styles.card}>
      <ProgressRing tone="notes" value={counts.correct / items.length}>
        <Row gap="xs" align="baseline">
          <AppText isTabular variant="figure" maxScale={1}>
            {counts.correct}
          </AppText>
          <AppText isTabular variant="caption" color="textSecondary" maxScale={1.2}>
            /{items.length}
          </AppText>
        </Row>
      </ProgressRing>
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" aria-level={2} variant="heading">
          {counts.correct > 0
            ? t("results.score", { count: counts.correct })
            : t("results.noScore")}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeOutcome(t, items, counts, isRetry)}
        </AppText>
        <Row wrap gap="xs" style={styles.badges}>
          {Object.entries(RESULT_APPEARANCES)
            .filter(([result]) => counts[result] > 0)
            .map(([result, { icon, tone }]) => (
              <Badge
                key={result}
                icon={icon}
                tone={tone}
                label={t(`outcomes.${result}`, { count: counts[result] })}
              />
            ))}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  card: { flexDirection: isLargeText ? "column" : "row", alignItems: "center", gap: SPACING.lg },
  text: isLargeText ? { alignSelf: "stretch" } : { flex: 1 },
  badges: { marginTop: SPACING.xs },
}));
