import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCalendarClasses } from "../../hooks/calendar/useCalendar";
import { useSelectedWeek } from "../../hooks/timetable/useSelectedWeek";
import { formatDateRange } from "../../i18n/format";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Row } from "../Layout";
import { QueryState } from "../QueryState";
import { ConnectionBanner } from "../school/StaffParts";
import { Screen } from "../Screen";
import { CurrentWeekButton, WeekButtons } from "../timetable/WeekButtons";
import { WeekGridSkeleton } from "../timetable/WeekGridSkeleton";
import { ClassSheet } from "./ClassSheet";
import { ClassWeek } from "./ClassWeek";
import { formatScope } from "./entryText";

function ClassTimetable({ classList, week }) {
  const { t } = useTranslation("calendar");
  const [schoolClass, setSchoolClass] = useState(classList.items[0]);
  const [isChoosingClass, setIsChoosingClass] = useState(false);
  const openClassSheet = () => setIsChoosingClass(true);

  return (
    <>
      {schoolClass ? (
        <>
          <Row>
            <Button
              grow
              isCompact
              variant="tinted"
              tone="timetable"
              icon="swap-vertical"
              label={formatScope(schoolClass)}
              aria-label={`${formatScope(schoolClass)}, ${t("timetable.chooseClass")}`}
              onPress={openClassSheet}
              style={styles.classButton}
            />
            <WeekButtons week={week} />
          </Row>
          <ClassWeek schoolClass={schoolClass} week={week} />
        </>
      ) : (
        <EmptyState
          icon="grid"
          tone="timetable"
          title={t("timetable.emptyTitle")}
          message={t("timetable.emptyMessage")}
          actionLabel={t("timetable.chooseClass")}
          onAction={openClassSheet}
        />
      )}
      {isChoosingClass && (
        <ClassSheet
          classList={classList}
          schoolClass={schoolClass}
          onSelect={setSchoolClass}
          onClose={() => setIsChoosingClass(false)}
        />
      )}
    </>
  );
}

export function ClassTimetableScreen() {
  const { t } = useTranslation("calendar");
  const week = useSelectedWeek();
  const classesQuery = useCalendarClasses();

  return (
    <Screen
      title={t("timetable.title")}
      subtitle={formatDateRange(week.weekStart, week.weekEnd)}
      floatingButton={!week.isCurrentWeek && <CurrentWeekButton week={week} tone="school" />}
    >
      <ConnectionBanner />
      <QueryState query={classesQuery} skeleton={<WeekGridSkeleton />}>
        {(classList) => <ClassTimetable classList={classList} week={week} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ classButton: { flexShrink: 1 } });
