import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDate } from "../../i18n/format";
import { createStylesHook, RADIUS, SPACING } from "../../theme";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { CellText } from "./CellText";
import { GridCell } from "./GridCell";
import { GRID_GAP, GRID_HEADER_HEIGHT } from "./gridMetrics";
import { GridText } from "./GridText";
import { DAY_KIND_ICONS, getDayKindText } from "./slotText";

function DateHeader({ schoolDay, isToday, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation("timetable");
  const isExamDay = schoolDay.kind === "exam";
  const examColor = isExamDay ? "exam" : "textSecondary";
  const color = isToday ? "onSolid" : examColor;
  const dateText = `${formatDate(schoolDay.date, "weekdayShort")} ${Number(schoolDay.date.slice(-2))}`;
  const labelParts = [
    dateText,
    isToday && t("common:today"),
    getDayKindText(schoolDay),
    ...schoolDay.events,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.header}
    >
      <View style={[styles.pill, isExamDay && styles.examPill, isToday && styles.todayPill]}>
        <GridText variant="caption" weight={isToday ? "bold" : "semibold"} color={color}>
          {dateText}
        </GridText>
        {isExamDay && (
          <View style={styles.examLabel}>
            <Icon name={DAY_KIND_ICONS.exam} size={10} color={color} />
            <GridText weight="semibold" color={color}>
              {t("examShort")}
            </GridText>
          </View>
        )}
        {!isExamDay && schoolDay.events.length > 0 && (
          <GridText color={color}>{schoolDay.events[0]}</GridText>
        )}
      </View>
    </Touchable>
  );
}

function WeekdayHeader({ schoolDay }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <GridText variant="caption" weight="semibold" color="textSecondary">
        {formatDate(schoolDay.date, "weekdayShort")}
      </GridText>
    </View>
  );
}

function HolidayBody({ schoolDay, onPress }) {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.holiday}>
      <Icon name={DAY_KIND_ICONS[schoolDay.kind]} color="textSecondary" />
      <CellText variant="caption" weight="semibold" color="textSecondary">
        {getDayKindText(schoolDay)}
      </CellText>
      {schoolDay.label && (
        <CellText color="textSecondary" numberOfLines={6}>
          {schoolDay.label}
        </CellText>
      )}
    </Touchable>
  );
}

/** One day of a WeekGrid. Without `onPressDay` the column stands for a weekday, not a date. */
export function GridColumn({
  schoolDay,
  periodNumbers,
  rowHeight,
  isToday,
  currentPeriod,
  isCellSelected,
  onPressCell,
  onPressDay,
}) {
  const styles = useStyles();
  const handlePressDay = () => onPressDay(schoolDay);

  function renderCell(period) {
    const slot = schoolDay.slots.find((candidate) => candidate.period === period);
    if (!slot) {
      return <View key={period} style={{ height: rowHeight }} />;
    }
    return (
      <GridCell
        key={period}
        schoolDay={schoolDay}
        slot={slot}
        height={rowHeight}
        isCurrent={isToday && period === currentPeriod}
        isSelected={isCellSelected?.(slot)}
        onPress={() => onPressCell(schoolDay, slot)}
      />
    );
  }

  return (
    <View style={styles.column}>
      {onPressDay ? (
        <DateHeader schoolDay={schoolDay} isToday={isToday} onPress={handlePressDay} />
      ) : (
        <WeekdayHeader schoolDay={schoolDay} />
      )}
      {schoolDay.slots.length === 0 ? (
        <HolidayBody schoolDay={schoolDay} onPress={handlePressDay} />
      ) : (
        periodNumbers.map(renderCell)
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  column: { flex: 1, minWidth: 0, gap: GRID_GAP },
  header: { height: GRID_HEADER_HEIGHT, justifyContent: "center" },
  pill: {
    minHeight: 30,
    justifyContent: "center",
    paddingVertical: 2,
    borderRadius: RADIUS.iconSquare,
  },
  examPill: { backgroundColor: tones.exam.tint },
  todayPill: { backgroundColor: tones.brand.solid },
  examLabel: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 2 },
  holiday: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADIUS.iconSquare,
    backgroundColor: tones.neutral.fill,
  },
}));
