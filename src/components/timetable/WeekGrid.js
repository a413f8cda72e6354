import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../theme";
import { GridColumn } from "./GridColumn";
import { GRID_GAP, GRID_HEADER_HEIGHT, useGridRowHeight } from "./gridMetrics";
import { GridText } from "./GridText";

const NARROW_SCREEN_WIDTH = 360;

function listRowPeriodNumbers(schoolDays, periods) {
  const numbers = [
    ...periods.map(({ no }) => no),
    ...schoolDays.flatMap((schoolDay) => schoolDay.slots.map(({ period }) => period)),
  ];
  return [...new Set(numbers)].sort((first, second) => first - second);
}

/**
 * A controlled week grid: one column for each of `schoolDays`, and the regular bell `periods` on
 * the axis.
 * @param {object} props
 * @param {import("../../domain/timetableMerge").SchoolDay[]} props.schoolDays
 * @param {string} [props.today] The date to mark.
 * @param {number} [props.currentPeriod] The period to mark on that date.
 * @param {(slot) => boolean} [props.isCellSelected] Makes the cells checkboxes.
 * @param {(schoolDay, slot) => void} props.onPressCell
 * @param {(schoolDay) => void} [props.onPressDay] Omit it to head the columns with weekdays only.
 */
export function WeekGrid({ schoolDays, periods, today, ...columnProps }) {
  const rowHeight = useGridRowHeight();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const periodNumbers = listRowPeriodNumbers(schoolDays, periods);

  return (
    <View style={[styles.grid, isNarrow && styles.narrowGrid]}>
      <View aria-hidden style={styles.axis}>
        {periodNumbers.map((period) => (
          <View key={period} style={[styles.axisLabel, { height: rowHeight }]}>
            <GridText variant="body" weight="bold">
              {period}
            </GridText>
            <GridText color="textSecondary">
              {periods.find(({ no }) => no === period)?.start}
            </GridText>
          </View>
        ))}
      </View>
      {schoolDays.map((schoolDay) => (
        <GridColumn
          key={schoolDay.date}
          schoolDay={schoolDay}
          periodNumbers={periodNumbers}
          rowHeight={rowHeight}
          isToday={schoolDay.date === today}
          {...columnProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    gap: GRID_GAP,
    marginHorizontal: -SPACING.sm,
    marginTop: -SPACING.xs,
  },
  narrowGrid: { gap: 2, marginHorizontal: -SPACING.md },
  axis: { gap: GRID_GAP, paddingTop: GRID_HEADER_HEIGHT + GRID_GAP },
  axisLabel: { minWidth: 32, justifyContent: "center" },
});
