import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../src/components/EmptyState";
import { IconButton } from "../../src/components/IconButton";
import { MealWeek } from "../../src/components/meals/MealWeek";
import { openAllergySettings } from "../../src/components/meals/MyAllergies";
import { WeekPager } from "../../src/components/meals/WeekPager";
import { QueryState } from "../../src/components/QueryState";
import { Screen } from "../../src/components/Screen";
import { UpdatedLabel } from "../../src/components/timetable/UpdatedLabel";
import { CurrentWeekButton } from "../../src/components/timetable/WeekButtons";
import { combineQueries } from "../../src/hooks/combineQueries";
import { useAllergenCodes } from "../../src/hooks/meals/useAllergies";
import { useSchoolWeek } from "../../src/hooks/timetable/useSchoolDays";
import { useSelectedWeek } from "../../src/hooks/timetable/useSelectedWeek";
import { useCurrentUser } from "../../src/store/session.store";

export default function LunchScreen() {
  const { t } = useTranslation("meals");
  const { schoolId, schoolName } = useCurrentUser();
  const week = useSelectedWeek(useLocalSearchParams().date);
  const weekQuery = useSchoolWeek(week.weekStart);
  const allergiesQuery = useAllergenCodes();
  // A menu shown before the allergies are known would look as if nothing matched.
  const menuQuery = combineQueries(
    [weekQuery, allergiesQuery],
    allergiesQuery.data && weekQuery.data,
  );

  if (!schoolId) {
    return (
      <Screen title={t("title")}>
        <EmptyState
          icon="restaurant"
          tone="success"
          title={t("noSchool")}
          actionLabel={t("timetable:setup.findSchool")}
          actionIcon="search"
          onAction={() => router.push("/settings/class")}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("title")}
      subtitle={schoolName}
      actions={
        <IconButton
          icon="options-outline"
          label={t("allergies.edit")}
          onPress={openAllergySettings}
        />
      }
      floatingButton={!week.isCurrentWeek && <CurrentWeekButton week={week} tone="success" />}
      onRefresh={menuQuery.refetch}
    >
      <WeekPager week={week} />
      <UpdatedLabel query={menuQuery} />
      <QueryState query={menuQuery}>
        {({ schoolDays }) => (
          <MealWeek
            schoolDays={schoolDays}
            today={week.today}
            allergenCodes={allergiesQuery.data}
          />
        )}
      </QueryState>
    </Screen>
  );
}
