import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useToday } from "../../hooks/useToday";
import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { formatCountdown, formatExamDates } from "./examText";
import { READINESS_BADGES } from "./UnitRow";

function ReadinessSummary({ units }) {
  const { t } = useTranslation("reviews");
  const { colors, tones } = useTheme();
  const groups = Object.entries(READINESS_BADGES)
    .map(([readiness, badge]) => ({
      readiness,
      badge,
      count: units.filter((unit) => unit.readiness === readiness).length,
      color: readiness === "untested" ? colors.outline : tones[badge.tone].accent,
    }))
    .filter((group) => group.count > 0);

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {groups.map(({ readiness, count, color }) => (
          <View key={readiness} style={[styles.segment, { flex: count, backgroundColor: color }]} />
        ))}
      </View>
      <Row wrap gap="xs">
        {groups.map(({ readiness, badge, count }) => (
          <Badge
            key={readiness}
            {...badge}
            label={`${t(`unit.readiness.${readiness}`)} ${count}`}
          />
        ))}
      </Row>
    </>
  );
}

export function ExamSummaryCard({ exam, units }) {
  const { t } = useTranslation("reviews");
  const { tones } = useTheme();
  const today = useToday();

  return (
    <Card tone="exam" style={styles.card}>
      <Row wrap justify="space-between">
        <AppText isTabular variant="display" color={tones.exam.text} maxScale={1.4}>
          {formatCountdown(exam.startDate, today)}
        </AppText>
        <Column>
          <AppText variant="label">{formatExamDates(exam)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(exam.isFromCalendar ? "exam.fromCalendar" : "exam.addedByMe")}
          </AppText>
        </Column>
      </Row>
      {units.length > 0 && <ReadinessSummary units={units} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  bar: { flexDirection: "row", gap: 3 },
  segment: { height: 8, borderRadius: 4 },
});
