import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isSameMonth, listDayEntries } from "../../domain/staffCalendar";
import { formatDate } from "../../i18n/format";
import { createStylesHook, RADIUS, SPACING, useTone } from "../../theme";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Column, Row } from "../Layout";
import { GridText } from "../timetable/GridText";
import { Touchable } from "../Touchable";
import { ENTRY_STYLES, getEntryShortTitle, getEntryTitle } from "./entryText";

function DateCell({ date, entries, isToday, isSelected, isInMonth, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation("calendar");
  const [entry] = entries;
  const entryStyle = entry && ENTRY_STYLES[entry.kind];
  const hue = useTone(entryStyle?.tone);
  const numberColor = isInMonth ? "text" : "textSecondary";
  const labelParts = [
    formatDate(date, "longDate"),
    isToday && t("common:today"),
    ...entries.map(getEntryTitle),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.cell, hue && { backgroundColor: hue.fill }, isSelected && styles.selected]}
    >
      <View style={styles.numberRow}>
        <View style={isToday && styles.today}>
          <GridText
            isTabular
            variant="body"
            weight={isInMonth ? "semibold" : "regular"}
            color={isToday ? "onSolid" : (hue?.text ?? numberColor)}
          >
            {Number(date.slice(-2))}
          </GridText>
        </View>
        {entry && <Icon name={entryStyle.icon} size={11} color={hue.text} />}
      </View>
      {entry && <GridText color={hue.text}>{getEntryShortTitle(entry)}</GridText>}
    </Touchable>
  );
}

/** Monday to Friday of `weeks`. Dates show at once, and their entries when `range` has loaded. */
export function MonthGrid({ weeks, range, today, selectedDate, onSelectDate, onShiftMonth }) {
  const styles = useStyles();
  const { t } = useTranslation("calendar");
  const monthText = formatDate(selectedDate, "yearMonth");

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <IconButton
          isPlain
          icon="chevron-back"
          label={t("previousMonth")}
          onPress={() => onShiftMonth(-1)}
        />
        <GridText role="heading" aria-level={2} aria-live="polite" variant="heading">
          {monthText}
        </GridText>
        <IconButton
          isPlain
          icon="chevron-forward"
          label={t("nextMonth")}
          onPress={() => onShiftMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="xs">
        {weeks[0].map((date) => (
          <Column key={date} grow>
            <GridText variant="caption" weight="semibold" color="textSecondary">
              {formatDate(date, "weekdayShort")}
            </GridText>
          </Column>
        ))}
      </Row>
      <Column role="radiogroup" aria-label={monthText} gap="xs">
        {weeks.map((week) => (
          <Row key={week[0]} gap="xs" align="stretch">
            {week.map((date) => (
              <DateCell
                key={date}
                date={date}
                entries={range ? listDayEntries(range, date) : []}
                isToday={date === today}
                isSelected={date === selectedDate}
                isInMonth={isSameMonth(date, selectedDate)}
                onPress={() => onSelectDate(date)}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  card: { gap: SPACING.xs, padding: SPACING.sm, paddingTop: SPACING.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingTop: 3,
    borderRadius: RADIUS.iconSquare,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: tones.school.accent },
  numberRow: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 2 },
  today: { paddingHorizontal: 6, borderRadius: RADIUS.badge, backgroundColor: tones.school.solid },
}));
