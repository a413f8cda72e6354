import { useState } from "react";
import { useTranslation } from "react-i18next";

import { findStatus } from "../../domain/staffCalendar";
import { mergeClassDay } from "../../domain/timetableMerge";
import { useCalendarRange, useSchoolBells } from "../../hooks/calendar/useCalendar";
import { combineQueries } from "../../hooks/combineQueries";
import { usePrefersDayList } from "../../hooks/timetable/usePrefersDayList";
import { AppText } from "../AppText";
import { QueryState } from "../QueryState";
import { DayList } from "../timetable/DayList";
import { WeekGrid } from "../timetable/WeekGrid";
import { WeekGridSkeleton } from "../timetable/WeekGridSkeleton";
import { LessonSheet } from "./LessonSheet";
import { StatusSheet } from "./StatusSheet";

// Without a class timetable, an empty date shows free cells to fill rather than "not published".
const STAFF_PLAN = { electives: [], bellSchedule: null, hasClassTimetable: false };

export function ClassWeek({ schoolClass, week }) {
  const { t } = useTranslation("calendar");
  const rangeQuery = useCalendarRange({ ...schoolClass, from: week.weekStart, to: week.weekEnd });
  const bellsQuery = useSchoolBells();
  const [selection, setSelection] = useState(null);
  const WeekView = usePrefersDayList() ? DayList : WeekGrid;
  const closeSheet = () => setSelection(null);

  function renderSheet({ days, statuses }) {
    const { date, slot } = selection;
    const day = days.find((candidate) => candidate.date === date);
    const findClassStatus = (kind) => findStatus(statuses, { ...schoolClass, date, kind });
    if (slot) {
      return (
        <LessonSheet
          schoolClass={schoolClass}
          day={day}
          slot={slot}
          cancellation={findClassStatus("cancelledPeriods")}
          onClose={closeSheet}
        />
      );
    }
    return (
      <StatusSheet
        date={date}
        status={findClassStatus(day.status.kind)}
        statuses={statuses}
        initialScope={schoolClass}
        onClose={closeSheet}
      />
    );
  }

  return (
    <QueryState
      query={combineQueries([rangeQuery, bellsQuery], bellsQuery.data && rangeQuery.data)}
      skeleton={<WeekGridSkeleton />}
    >
      {(range) => (
        <>
          <WeekView
            schoolDays={range.days.map((day) => mergeClassDay(day, STAFF_PLAN))}
            periods={bellsQuery.data.periods}
            today={week.today}
            onPressCell={({ date }, slot) => setSelection({ date, slot })}
            onPressDay={({ date }) => setSelection({ date })}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {t("timetable.hint")}
          </AppText>
          {selection && renderSheet(range)}
        </>
      )}
    </QueryState>
  );
}
