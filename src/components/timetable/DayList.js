import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { useSubjectHue } from "../../hooks/useSubjectHue";
import { formatDate } from "../../i18n/format";
import { RADIUS, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Banner } from "../Banner";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { SectionHeader } from "../SectionHeader";
import { SegmentedControl } from "../SegmentedControl";
import {
  DAY_KIND_ICONS,
  describeSlot,
  formatTimeRange,
  getDayKindText,
  getSlotTitle,
  joinParts,
} from "./slotText";

function SlotRow({ schoolDay, slot, isCurrent, isSelected, onPress }) {
  const { t } = useTranslation("timetable");
  const hue = useSubjectHue(slot.kind === "lesson" ? slot.subject : null);
  const isCancelled = slot.kind === "cancelled";
  const title = getSlotTitle(schoolDay, slot);
  const badges = [
    isCurrent && { icon: "time", tone: "brand", label: t("now") },
    isCancelled && { icon: "close-circle", tone: "danger", label: t("cancelled") },
    slot.isElective && { icon: "star", tone: hue, label: t("mySubject") },
    slot.examSubject && {
      icon: "flag",
      tone: "exam",
      label: t("examSubject", { subject: slot.examSubject }),
    },
    slot.isMakeUp && { icon: "repeat", label: t("makeUp") },
    slot.memo && { icon: "chatbox-ellipses", label: slot.memo },
  ].filter(Boolean);
  const checkboxProps = isSelected !== undefined && {
    role: "checkbox",
    "aria-checked": isSelected,
    trailing: (
      <Icon
        name={isSelected ? "checkbox" : "square-outline"}
        size={24}
        color={isSelected ? hue.accent : "outline"}
      />
    ),
  };

  return (
    <ListRow
      aria-label={describeSlot(schoolDay, slot, isCurrent)}
      title={isCancelled ? <Text style={styles.struck}>{title}</Text> : title}
      titleColor={slot.kind === "lesson" ? "text" : "textSecondary"}
      subtitle={joinParts([formatTimeRange(slot), slot.room])}
      leading={
        <View style={[styles.periodNumber, { backgroundColor: hue.fill }]}>
          <AppText variant="heading" color={hue.text} maxScale={1.4}>
            {slot.period}
          </AppText>
        </View>
      }
      onPress={onPress}
      {...checkboxProps}
    >
      {badges.length > 0 && (
        <Row wrap gap="xs" style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.icon} {...badge} />
          ))}
        </Row>
      )}
    </ListRow>
  );
}

/** One day at a time, for screen readers and large text. It takes the props of WeekGrid. */
export function DayList({
  schoolDays,
  today,
  currentPeriod,
  isCellSelected,
  onPressCell,
  onPressDay,
}) {
  const { t } = useTranslation("timetable");
  const [selectedDate, setSelectedDate] = useState(null);
  const findDay = (date) => schoolDays.find((candidate) => candidate.date === date);
  const schoolDay = findDay(selectedDate) ?? findDay(today) ?? schoolDays[0];
  const isToday = schoolDay.date === today;
  const options = schoolDays.map(({ date }) => ({
    value: date,
    label: formatDate(date, "weekdayShort"),
  }));

  return (
    <>
      <SegmentedControl
        label={t("weekday")}
        options={options}
        value={schoolDay.date}
        onChange={setSelectedDate}
      />
      {onPressDay && (
        <SectionHeader
          title={joinParts([formatDate(schoolDay.date, "longDate"), isToday && t("common:today")])}
          actionLabel={t("dayStatus.open")}
          onAction={() => onPressDay(schoolDay)}
        />
      )}
      {schoolDay.kind !== "normal" && (
        <Banner
          icon={DAY_KIND_ICONS[schoolDay.kind]}
          tone={schoolDay.kind === "exam" ? "exam" : "neutral"}
          title={getDayKindText(schoolDay)}
          message={schoolDay.label}
        />
      )}
      {schoolDay.events.length > 0 && (
        <Banner icon="megaphone" tone="school" message={joinParts(schoolDay.events)} />
      )}
      {schoolDay.slots.length > 0 && (
        <ListGroup>
          {schoolDay.slots.map((slot) => (
            <SlotRow
              key={slot.period}
              schoolDay={schoolDay}
              slot={slot}
              isCurrent={isToday && slot.period === currentPeriod}
              isSelected={isCellSelected?.(slot)}
              onPress={() => onPressCell(schoolDay, slot)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  periodNumber: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.iconSquare,
  },
  struck: { textDecorationLine: "line-through" },
  badges: { marginTop: SPACING.xs },
});
