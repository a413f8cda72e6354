import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getDayProgress } from "../../domain/dayProgress";
import { SCHOOL_WEEKDAYS } from "../../domain/schoolCalendar";
import { mergeClassDay } from "../../domain/timetableMerge";
import { getRegularBells, isEditablePeriod } from "../../domain/timetablePlan";
import { useLastBellMinute } from "../../hooks/timetable/useLastBellMinute";
import { formatDate } from "../../i18n/format";
import { showToast } from "../../store/overlay.store";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { BellEstimateNotice } from "./BellEstimateNotice";
import { CellSheet } from "./CellSheet";
import { DayList } from "./DayList";
import { DayStatusSheet } from "./DayStatusSheet";
import { WeekGrid } from "./WeekGrid";

function UnpublishedBanner({ schoolDays }) {
  const { t } = useTranslation("timetable");
  const unpublishedDays = schoolDays.filter((schoolDay) => schoolDay.isUnpublished);
  const weekdays = unpublishedDays.map(({ date }) => formatDate(date, "weekdayShort")).join(", ");
  const isWholeWeek = unpublishedDays.length === schoolDays.length;

  if (unpublishedDays.length === 0) {
    return null;
  }
  return (
    <Banner
      icon="hourglass"
      tone="neutral"
      title={t("unpublished")}
      message={isWholeWeek ? t("unpublishedWeek") : t("unpublishedMessage", { weekdays })}
    />
  );
}

function WeekFooter({ plan, isDayList }) {
  const { t } = useTranslation("timetable");
  const variant = plan.hasClassTimetable ? "electives" : "manual";

  return (
    <>
      <Row wrap justify="space-between">
        <Row gap="xs">
          <Icon name={plan.hasClassTimetable ? "star" : "create"} size={13} color="textSecondary" />
          <AppText variant="caption" color="textSecondary">
            {t(`${variant}.legend`)}
          </AppText>
        </Row>
        <Button
          isCompact
          variant="plain"
          label={t(`${variant}.manage`)}
          onPress={() => router.push("/student/electives")}
        />
      </Row>
      {getRegularBells(plan).source === "estimate" && <BellEstimateNotice />}
      {!isDayList && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t("dayStatus.hint")}
        </AppText>
      )}
    </>
  );
}

/** The loaded week in my view or the class view, with the sheets that edit it. */
export function TimetableWeek({ week, today, isClassView, isDayList }) {
  const { t } = useTranslation("timetable");
  const { plan, days, schoolDays } = week;
  const [selection, setSelection] = useState(null);
  const viewDays = isClassView ? days.map((day) => mergeClassDay(day, plan)) : schoolDays;
  const visibleDays = viewDays.filter(({ weekday }) => SCHOOL_WEEKDAYS.includes(weekday));
  const currentDay = visibleDays.find(({ date }) => date === today);
  const lastBellMinute = useLastBellMinute(currentDay);
  const currentSlot = currentDay && getDayProgress(currentDay, lastBellMinute).currentSlot;
  const WeekView = isDayList ? DayList : WeekGrid;
  const closeSheet = () => setSelection(null);

  // The sheet edits the student's cell, also when it is opened from the class view.
  function selectCell(viewDay, viewSlot) {
    if (!isEditablePeriod(viewSlot.period)) {
      showToast(t("cell.notEditable"), "info");
      return;
    }
    const schoolDay = schoolDays.find(({ date }) => date === viewDay.date);
    const slot = schoolDay.slots.find(({ period }) => period === viewSlot.period) ?? viewSlot;
    setSelection({ schoolDay, slot });
  }

  return (
    <>
      <UnpublishedBanner schoolDays={visibleDays} />
      <WeekView
        schoolDays={visibleDays}
        periods={getRegularBells(plan).periods}
        today={today}
        currentPeriod={currentSlot?.period}
        onPressCell={selectCell}
        onPressDay={(viewDay) =>
          setSelection({ day: days.find(({ date }) => date === viewDay.date) })
        }
      />
      <WeekFooter plan={plan} isDayList={isDayList} />
      {selection?.slot && <CellSheet plan={plan} {...selection} onClose={closeSheet} />}
      {selection?.day && <DayStatusSheet plan={plan} day={selection.day} onClose={closeSheet} />}
    </>
  );
}
