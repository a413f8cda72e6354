import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../src/components/AppText";
import { IconButton } from "../../../src/components/IconButton";
import { Column, Row } from "../../../src/components/Layout";
import { QueryState } from "../../../src/components/QueryState";
import { Screen } from "../../../src/components/Screen";
import { SegmentedControl } from "../../../src/components/SegmentedControl";
import { TimetableSetup } from "../../../src/components/timetable/TimetableSetup";
import { TimetableWeek } from "../../../src/components/timetable/TimetableWeek";
import { UpdatedLabel } from "../../../src/components/timetable/UpdatedLabel";
import { CurrentWeekButton, WeekButtons } from "../../../src/components/timetable/WeekButtons";
import { WeekGridSkeleton } from "../../../src/components/timetable/WeekGridSkeleton";
import { hasTimetable } from "../../../src/domain/timetablePlan";
import { usePrefersDayList } from "../../../src/hooks/timetable/usePrefersDayList";
import { useSchoolWeek } from "../../../src/hooks/timetable/useSchoolDays";
import { useSelectedWeek } from "../../../src/hooks/timetable/useSelectedWeek";
import { useTimetablePlan } from "../../../src/hooks/timetable/useTimetablePlan";
import { formatDateRange } from "../../../src/i18n/format";

export default function TimetableScreen() {
  const { t } = useTranslation("timetable");
  const week = useSelectedWeek();
  const weekQuery = useSchoolWeek(week.weekStart);
  const plan = useTimetablePlan().data;
  const prefersDayList = usePrefersDayList();
  const [dayListChoice, setDayListChoice] = useState(null);
  const [view, setView] = useState("mine");
  const isDayList = dayListChoice ?? prefersDayList;
  const viewOptions = ["mine", "class"].map((value) => ({ value, label: t(`views.${value}`) }));
  const header = { icon: "calendar", tone: "timetable", title: t("title") };

  if (plan && !hasTimetable(plan)) {
    return (
      <Screen {...header} onRefresh={weekQuery.refetch}>
        <TimetableSetup />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      subtitle={formatDateRange(week.weekStart, week.weekEnd)}
      actions={<WeekButtons week={week} />}
      floatingButton={!week.isCurrentWeek && <CurrentWeekButton week={week} tone="timetable" />}
      onRefresh={weekQuery.refetch}
    >
      <UpdatedLabel query={weekQuery} />
      <Row>
        <Column grow>
          {plan?.hasClassTimetable ? (
            <SegmentedControl
              label={t("views.label")}
              options={viewOptions}
              value={view}
              onChange={setView}
            />
          ) : (
            <AppText variant="heading">{t("views.mine")}</AppText>
          )}
        </Column>
        <IconButton
          icon={isDayList ? "grid-outline" : "list"}
          label={t(isDayList ? "showGrid" : "showDayList")}
          onPress={() => setDayListChoice(!isDayList)}
        />
      </Row>
      <QueryState query={weekQuery} skeleton={<WeekGridSkeleton />}>
        {(data) => (
          <TimetableWeek
            week={data}
            today={week.today}
            isClassView={plan.hasClassTimetable && view === "class"}
            isDayList={isDayList}
          />
        )}
      </QueryState>
    </Screen>
  );
}
