import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCalendarClasses } from "../../hooks/calendar/useCalendar";
import { useSelectedWeek } from "../../hooks/timetable/useSelectedWeek";
import { formatDateRange } from "../../i18n/format";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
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
          <ListGroup>
            <ListRow
              icon="people"
              tone="timetable"
              title={formatScope(schoolClass)}
              value={t("timetable.chooseClass")}
              trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
              onPress={openClassSheet}
            />
          </ListGroup>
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
      actions={<WeekButtons week={week} />}
      floatingButton={!week.isCurrentWeek && <CurrentWeekButton week={week} tone="school" />}
    >
      <ConnectionBanner />
      <QueryState query={classesQuery} skeleton={<WeekGridSkeleton />}>
        {(classList) => <ClassTimetable classList={classList} week={week} />}
      </QueryState>
    </Screen>
  );
}
