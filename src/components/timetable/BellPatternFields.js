import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  buildBellSchedule,
  inferBellPattern,
  MAX_PERIOD_COUNT,
  MIN_LUNCH_MINUTES,
} from "../../domain/bellSchedule";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { Stepper } from "../Stepper";
import { TimeField } from "./TimeField";

const MORNING_PERIOD_COUNT = 4;

const PATTERN_STEPPERS = [
  { field: "periodCount", unit: "periods", min: 1, max: MAX_PERIOD_COUNT, step: 1 },
  { field: "periodMinutes", unit: "minutes", min: 20, max: 120, step: 5 },
  { field: "breakMinutes", unit: "minutes", min: 0, max: 35, step: 5 },
  { field: "lunchAfterPeriod", unit: "periods", min: 2, max: 6, step: 1, isLunch: true },
  {
    field: "lunchMinutes",
    unit: "minutes",
    min: MIN_LUNCH_MINUTES,
    max: 120,
    step: 5,
    isLunch: true,
  },
];

/** Rebuilds all `periods` from the first bell and the lengths. */
export function BellPatternFields({ periods, onChange }) {
  const { t } = useTranslation("timetable");
  // Periods do not determine every field, such as the lunch of a three-period day.
  const [pattern, setPattern] = useState(() => inferBellPattern(periods));
  const hasLunch = pattern.periodCount > Math.min(pattern.lunchAfterPeriod, MORNING_PERIOD_COUNT);

  function changePattern(field, value) {
    const changedPattern = { ...pattern, [field]: value };
    setPattern(changedPattern);
    onChange(buildBellSchedule(changedPattern));
  }

  return (
    <>
      <TimeField
        label={t("bells.firstBell")}
        value={pattern.firstBell}
        onChange={(time) => changePattern("firstBell", time)}
      />
      <ListGroup>
        {PATTERN_STEPPERS.filter(({ isLunch }) => hasLunch || !isLunch).map(
          ({ field, unit, isLunch, ...limits }) => (
            <Row key={field} wrap justify="space-between" style={styles.row}>
              <AppText weight="semibold">{t(`bells.${field}`)}</AppText>
              <Stepper
                label={t(`bells.${field}`)}
                value={pattern[field]}
                valueText={t(`bells.units.${unit}`, { value: pattern[field] })}
                onChange={(value) => changePattern(field, value)}
                {...limits}
              />
            </Row>
          ),
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: SPACING.sm, paddingVertical: 6 },
});
