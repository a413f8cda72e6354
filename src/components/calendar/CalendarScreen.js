import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  getFirstWeekdayOfMonth,
  isSameMonth,
  listMonthWeeks,
  skipWeekend,
} from "../../domain/staffCalendar";
import { useCalendarRange } from "../../hooks/calendar/useCalendar";
import { useToday } from "../../hooks/useToday";
import { formatDate } from "../../i18n/format";
import { useCurrentUser } from "../../store/session.store";
import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { FloatingButton } from "../FloatingButton";
import { IconSquare } from "../IconSquare";
import { QueryState } from "../QueryState";
import { Screen } from "../Screen";
import { SettingsButton } from "../settings/SettingsButton";
import { SectionHeader } from "../SectionHeader";
import { Skeleton } from "../Skeleton";
import { TileRow } from "../Tile";
import { DayAgenda } from "./DayAgenda";
import { MonthGrid } from "./MonthGrid";
import { StatusSheet } from "./StatusSheet";

const TOOLS = [
  { name: "timetable", icon: "grid", tone: "timetable" },
  { name: "bells", icon: "notifications", tone: "brand" },
  { name: "import", icon: "cloud-upload", tone: "notes" },
];

function ToolTiles() {
  const { t } = useTranslation("calendar");
  const { isLargeText } = useTheme();

  return (
    <TileRow>
      {TOOLS.map(({ name, icon, tone }) => (
        <Card
          key={name}
          tone={tone}
          onPress={() => router.push(`/staff/calendar/${name}`)}
          style={isLargeText ? styles.wideTool : styles.tool}
        >
          <IconSquare icon={icon} tone={tone} size={32} />
          <AppText variant="caption" weight="semibold" color={tone}>
            {t(`${name}.title`)}
          </AppText>
        </Card>
      ))}
    </TileRow>
  );
}

export function CalendarScreen() {
  const { t } = useTranslation("calendar");
  const user = useCurrentUser();
  const today = useToday();
  const currentDate = skipWeekend(today);
  const [date, setDate] = useState(currentDate);
  const [sheet, setSheet] = useState(null);
  const weeks = listMonthWeeks(date);
  const rangeQuery = useCalendarRange({ from: weeks[0][0], to: weeks.at(-1).at(-1) });

  function shiftMonth(monthOffset) {
    const firstDate = getFirstWeekdayOfMonth(date, monthOffset);
    setDate(isSameMonth(firstDate, currentDate) ? currentDate : firstDate);
  }

  return (
    <Screen
      icon="calendar"
      tone="school"
      title={t("common:tabs.calendar")}
      subtitle={user?.schoolName}
      actions={<SettingsButton />}
      floatingButton={
        rangeQuery.data && (
          <FloatingButton tone="school" label={t("status.add")} onPress={() => setSheet({})} />
        )
      }
      onRefresh={rangeQuery.refetch}
    >
      <ToolTiles />
      <MonthGrid
        weeks={weeks}
        range={rangeQuery.data}
        today={today}
        selectedDate={date}
        onSelectDate={setDate}
        onShiftMonth={shiftMonth}
      />
      <SectionHeader
        title={formatDate(date, "longDate")}
        actionLabel={date === currentDate ? undefined : t("common:today")}
        onAction={() => setDate(currentDate)}
      />
      <QueryState query={rangeQuery} skeleton={<Skeleton rowCount={2} />}>
        {(range) => (
          <>
            <DayAgenda range={range} date={date} onEditStatus={(status) => setSheet({ status })} />
            {sheet && (
              <StatusSheet
                date={date}
                status={sheet.status}
                statuses={range.statuses}
                onClose={() => setSheet(null)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, gap: 6, padding: SPACING.md, paddingRight: SPACING.xs },
  wideTool: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
});
