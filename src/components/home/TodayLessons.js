import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { listScheduledSlots } from "../../domain/timetableMerge";
import { GUTTER, SPACING } from "../../theme";
import { SectionHeader } from "../SectionHeader";
import { GridCell } from "../timetable/GridCell";
import { useGridRowHeight } from "../timetable/gridMetrics";
import { GridText } from "../timetable/GridText";
import { formatPeriod } from "../timetable/slotText";

function openTimetable() {
  router.navigate("/student/timetable");
}

/** Today's column of the timetable, laid out as a row. */
export function TodayLessons({ schoolDay, currentSlot }) {
  const { t } = useTranslation("home");
  const cellSize = useGridRowHeight();

  return (
    <>
      <SectionHeader
        title={t("todayLessons")}
        actionLabel={t("timetable:title")}
        onAction={openTimetable}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {listScheduledSlots(schoolDay).map((slot) => (
          <View key={slot.period} style={[styles.item, { width: cellSize + SPACING.sm }]}>
            <GridCell
              schoolDay={schoolDay}
              slot={slot}
              height={cellSize}
              isCurrent={slot === currentSlot}
              onPress={openTimetable}
            />
            <GridText aria-hidden color="textSecondary">
              {formatPeriod(slot.period)}
            </GridText>
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 1 },
  item: { gap: SPACING.xs },
});
