import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { getStatTone } from "./AccuracyChart";
import { NumberDisc } from "./NumberDisc";
import { formatPercent } from "./quizText";
import { WeakBadge } from "./StandardBreakdown";

function StatusBadge({ stat }) {
  const { t } = useTranslation("quizzes");

  if (stat.isWeak) {
    return <WeakBadge />;
  }
  return stat.hasEnoughData ? (
    <Badge icon="checkmark-circle" tone="timetable" label={t("standards.onTrack")} />
  ) : (
    <Badge icon="hourglass" label={t("standards.notEnoughData")} />
  );
}

/** One standard with its own bar, on which a line marks the weak `threshold`. */
export function StandardCard({ stat, number, threshold }) {
  const styles = useStyles();
  const { t } = useTranslation("quizzes");
  const tone = getStatTone(stat);

  return (
    <Card accessible style={styles.card}>
      <Row gap="md" align="flex-start">
        <NumberDisc number={number} tone={stat.hasEnoughData ? tone : undefined} />
        <Column grow>
          <AppText variant="label">{stat.statement}</AppText>
          <AppText variant="caption" color="textSecondary">
            {stat.subject} · {t("standards.counts", { correct: stat.correct, total: stat.total })}
          </AppText>
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <StatusBadge stat={stat} />
        {stat.hasEnoughData && (
          <AppText isTabular variant="label" color={tone}>
            {formatPercent(stat.accuracy)}
          </AppText>
        )}
      </Row>
      {stat.hasEnoughData && (
        <View>
          <ProgressBar value={stat.accuracy} tone={tone} />
          {threshold !== undefined && (
            <View style={[styles.thresholdLine, { left: `${threshold * 100}%` }]} />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  card: { gap: SPACING.md },
  thresholdLine: {
    position: "absolute",
    top: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 2,
    borderRadius: 1,
    backgroundColor: tones.exam.accent,
  },
}));
