import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../../src/components/Button";
import { IconButton } from "../../src/components/IconButton";
import { QueryState } from "../../src/components/QueryState";
import { Screen } from "../../src/components/Screen";
import { navigateBack } from "../../src/components/ScreenHeader";
import { ElectiveEditor } from "../../src/components/timetable/ElectiveEditor";
import { WeekGridSkeleton } from "../../src/components/timetable/WeekGridSkeleton";
import { useUpcomingSchoolDays } from "../../src/hooks/timetable/useSchoolDays";

export default function ElectivesScreen() {
  const { t } = useTranslation("timetable");
  const daysQuery = useUpcomingSchoolDays();
  const plan = daysQuery.data?.plan;

  return (
    <Screen
      title={t(plan?.hasClassTimetable === false ? "manual.title" : "electives.title")}
      actions={
        <IconButton
          icon="time-outline"
          label={t("bells.title")}
          onPress={() => router.push("/settings/bell-times")}
        />
      }
      footer={
        plan?.electives.length > 0 && (
          <Button tone="timetable" label={t("common:done")} onPress={navigateBack} />
        )
      }
    >
      <QueryState query={daysQuery} skeleton={<WeekGridSkeleton />}>
        {({ days }) => <ElectiveEditor plan={plan} days={days} />}
      </QueryState>
    </Screen>
  );
}
