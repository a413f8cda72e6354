import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { HomeSkeleton } from "../../../src/components/home/HomeSkeleton";
import { SchoolDayOverview } from "../../../src/components/home/SchoolDayOverview";
import { IconButton } from "../../../src/components/IconButton";
import { formatSchoolAndClass } from "../../../src/components/onboarding/classText";
import { QueryState } from "../../../src/components/QueryState";
import { Screen } from "../../../src/components/Screen";
import { UpdatedLabel } from "../../../src/components/timetable/UpdatedLabel";
import { useAllergenCodes } from "../../../src/hooks/meals/useAllergies";
import { useUpcomingSchoolDays } from "../../../src/hooks/timetable/useSchoolDays";
import { useToday } from "../../../src/hooks/useToday";
import { formatDate } from "../../../src/i18n/format";
import { useCurrentUser } from "../../../src/store/session.store";

export default function HomeScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const today = useToday();
  const daysQuery = useUpcomingSchoolDays();
  const allergiesQuery = useAllergenCodes();

  return (
    <Screen
      icon="notifications"
      title={formatDate(today, "longDate")}
      subtitle={formatSchoolAndClass(user)}
      actions={
        <IconButton
          icon="settings-outline"
          label={t("settings")}
          onPress={() => router.push("/settings")}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
    >
      <UpdatedLabel query={daysQuery} />
      <QueryState query={daysQuery} skeleton={<HomeSkeleton />}>
        {({ plan, schoolDays }) => (
          <SchoolDayOverview
            plan={plan}
            schoolDays={schoolDays}
            today={today}
            allergiesQuery={allergiesQuery}
          />
        )}
      </QueryState>
    </Screen>
  );
}
