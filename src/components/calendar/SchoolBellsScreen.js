import { useState } from "react";
import { useTranslation } from "react-i18next";

import { areBellSchedulesEqual } from "../../domain/bellSchedule";
import { useCalendarWrite, useSchoolBells } from "../../hooks/calendar/useCalendar";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { saveSchoolBells } from "../../services/calendar.service";
import { Banner } from "../Banner";
import { QueryState } from "../QueryState";
import { ConnectionBanner } from "../school/StaffParts";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { BellScheduleEditor } from "../timetable/BellScheduleEditor";
import { checkBellSchedule } from "../timetable/checkBellSchedule";
import { SaveButton } from "./SaveButton";

export function SchoolBellsScreen() {
  const { t } = useTranslation("calendar");
  const bellsQuery = useSchoolBells();
  const [draftPeriods, setDraftPeriods] = useState(null);
  const savedPeriods = bellsQuery.data?.periods;
  const periods = draftPeriods ?? savedPeriods;
  const allowLeave = useDiscardGuard(
    draftPeriods !== null && !areBellSchedulesEqual(draftPeriods, savedPeriods),
  );
  const saving = useCalendarWrite(saveSchoolBells, () => {
    allowLeave();
    navigateBack();
  });

  function savePeriods() {
    if (checkBellSchedule(periods)) {
      saving.mutate(periods);
    }
  }

  return (
    <Screen
      title={t("bells.title")}
      subtitle={t("bells.subtitle")}
      footer={periods && <SaveButton write={saving} onPress={savePeriods} />}
    >
      <ConnectionBanner />
      <QueryState query={bellsQuery}>
        {({ source }) => (
          <>
            {source === "estimate" && (
              <Banner
                icon="time"
                tone="exam"
                title={t("timetable:bells.estimate")}
                message={t("bells.estimateMessage")}
              />
            )}
            <BellScheduleEditor periods={periods} onChange={setDraftPeriods} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
