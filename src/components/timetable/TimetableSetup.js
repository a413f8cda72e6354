import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../store/session.store";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Column } from "../Layout";

/** The empty state of Home and Timetable: find a school, or enter the timetable by hand. */
export function TimetableSetup() {
  const { t } = useTranslation("timetable");
  const hasSchool = Boolean(useCurrentUser()?.schoolId);

  return (
    <>
      <EmptyState
        icon="calendar"
        tone="timetable"
        title={t("setup.title")}
        message={t(hasSchool ? "setup.noSchoolTimetable" : "setup.message")}
      />
      <Column gap="sm">
        {!hasSchool && (
          <Button
            tone="timetable"
            icon="search"
            label={t("setup.findSchool")}
            onPress={() => router.push("/settings/class")}
          />
        )}
        <Button
          tone="timetable"
          variant={hasSchool ? "solid" : "tinted"}
          icon="create"
          label={t("setup.manual")}
          onPress={() => router.push("/student/electives")}
        />
      </Column>
    </>
  );
}
