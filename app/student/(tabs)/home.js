import { useQueryClient } from "@tanstack/react-query";

import { HomeSkeleton } from "../../../src/components/home/HomeSkeleton";
import { SchoolDayOverview } from "../../../src/components/home/SchoolDayOverview";
import { formatSchoolAndClass } from "../../../src/components/onboarding/classText";
import { QueryState } from "../../../src/components/QueryState";
import { Screen } from "../../../src/components/Screen";
import { SettingsButton } from "../../../src/components/settings/SettingsButton";
import { UpdatedLabel } from "../../../src/components/timetable/UpdatedLabel";
import { useAllergenCodes } from "../../../src/hooks/meals/useAllergies";
import { useUpcomingSchoolDays } from "../../../src/hooks/timetable/useSchoolDays";
import { useToday } from "../../../src/hooks/useToday";
import { formatDate } from "../../../src/i18n/format";
import { useCurrentUser } from "../../../src/store/session.store";
import { useTheme } from "../../../src/theme";

export default function HomeScreen() {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const { isLargeText } = useTheme();
  const today = useToday();
  const daysQuery = useUpcomingSchoolDays();
  const allergiesQuery = useAllergenCodes();

  return (
    <Screen
      icon="notifications"
      title={formatDate(today, isLargeText ? "monthDayWeekday" : "longDate")}
      subtitle={formatSchoolAndClass(user)}
      actions={<SettingsButton />}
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
