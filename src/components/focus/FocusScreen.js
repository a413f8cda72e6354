import { useTranslation } from "react-i18next";

import { useFocusHistory, useRunningFocusSession } from "../../hooks/focus/useFocusSessions";
import { useNow } from "../../hooks/useNow";
import { EmptyState } from "../EmptyState";
import { PagedList } from "../PagedList";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { FocusCountdown } from "./FocusCountdown";
import { FocusHistoryRow } from "./FocusHistoryRow";
import { FocusSetup } from "./FocusSetup";
import { FocusWeekChart } from "./FocusWeekChart";

export function FocusScreen() {
  const { t } = useTranslation("focus");
  const now = useNow();
  const runningSession = useRunningFocusSession();
  const historyQuery = useFocusHistory(now);

  return (
    <Screen isScrollable={false} icon="timer" title={t("title")} subtitle={t("subtitle")}>
      <PagedList
        query={historyQuery}
        renderItem={({ item }) => <FocusHistoryRow session={item} />}
        header={
          <>
            {runningSession ? <FocusCountdown session={runningSession} /> : <FocusSetup />}
            {historyQuery.data?.length > 0 && (
              <FocusWeekChart sessions={historyQuery.data} now={now} />
            )}
            <SectionHeader title={t("history")} />
          </>
        }
        empty={
          <EmptyState icon="hourglass" title={t("emptyHistory")} message={t("emptyHistoryHint")} />
        }
      />
    </Screen>
  );
}
