import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { FONT_FAMILIES, GUTTER, SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Row } from "../Layout";
import { formatPercent } from "./quizText";

const PLOT_HEIGHT = 140;
const AXIS_LABEL_WIDTH = 38;
const MIN_SLOT_WIDTH = 32;
const MAX_SLOT_WIDTH = 64;
const BAR_WIDTH_RATIO = 0.6;
const CARD_INSET = 2 * (GUTTER + SPACING.lg + 1);

export function getStatTone({ isWeak, hasEnoughData }) {
  if (!hasEnoughData) return "neutral";
  return isWeak ? "exam" : "timetable";
}

function LegendEntry({ color, height, label }) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { height, backgroundColor: color }]} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

/** Bars for the first `stats` that fit, numbered like the list below, which is their text form. */
export function AccuracyChart({ stats, threshold }) {
  const { t } = useTranslation("quizzes");
  const { colors, tones } = useTheme();
  const plotWidth = useWindowDimensions().width - CARD_INSET - AXIS_LABEL_WIDTH;
  const shownStats = stats.slice(0, Math.floor(plotWidth / MIN_SLOT_WIDTH));
  const slotWidth = Math.min(plotWidth / shownStats.length, MAX_SLOT_WIDTH);
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const axisText = { color: colors.textSecondary, fontFamily: FONT_FAMILIES.regular, fontSize: 12 };
  const thresholdLabel = t("standards.threshold", { percent: formatPercent(threshold) });

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        {shownStats.length < stats.length
          ? t("standards.partialChartTitle", { shownCount: shownStats.length })
          : t("standards.chartTitle")}
      </AppText>
      <View accessible role="img" aria-label={t("standards.chartLabel")} style={styles.chart}>
        <View aria-hidden>
          <BarChart
            data={shownStats.map((stat, index) => ({
              value: stat.accuracy * 100,
              label: String(index + 1),
              frontColor: stat.hasEnoughData ? tones[getStatTone(stat)].accent : colors.track,
            }))}
            width={plotWidth}
            height={PLOT_HEIGHT}
            maxValue={100}
            noOfSections={5}
            minHeight={3}
            barWidth={barWidth}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            spacing={slotWidth - barWidth}
            initialSpacing={6}
            endSpacing={0}
            yAxisLabelWidth={AXIS_LABEL_WIDTH}
            yAxisLabelSuffix="%"
            yAxisThickness={0}
            yAxisTextStyle={axisText}
            xAxisColor={colors.border}
            xAxisLabelTextStyle={axisText}
            rulesType="solid"
            rulesColor={colors.surfaceMuted}
            showReferenceLine1
            referenceLine1Position={threshold * 100}
            referenceLine1Config={{
              color: tones.exam.accent,
              thickness: 2,
              type: "solid",
              width: plotWidth,
            }}
            allowFontScaling={false}
            disableScroll
            disablePress
          />
        </View>
      </View>
      <Row wrap gap="md" justify="center">
        <LegendEntry color={tones.exam.accent} height={2} label={thresholdLabel} />
        {shownStats.some((stat) => !stat.hasEnoughData) && (
          <LegendEntry color={colors.track} height={12} label={t("standards.notEnoughData")} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: "hidden", paddingTop: SPACING.xs, pointerEvents: "none" },
  swatch: { width: 14, borderRadius: 3 },
});
