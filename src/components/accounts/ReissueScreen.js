import { useTranslation } from "react-i18next";

import { createResetBatches, useAccountBatches } from "../../hooks/accounts/useAccountBatches";
import { useWaitingStudents } from "../../hooks/accounts/useAccounts";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { ListRow } from "../ListRow";
import { formatTarget } from "../school/labels";
import { Screen } from "../Screen";
import { BatchResultScreen } from "./BatchResultScreen";
import { formatPosition } from "./labels";
import { GroupedList } from "../school/ListParts";

/** New temporary passwords for the students who have not signed in, optionally of one class. */
export function ReissueScreen({ grade, className, department }) {
  const { t } = useTranslation("accounts");
  const isOnline = useIsOnline();
  const query = useWaitingStudents({ grade, className, department });
  const run = useAccountBatches();
  const students = query.data ?? [];

  if (run.status !== "idle") return <BatchResultScreen title={t("reissue.title")} run={run} />;
  return (
    <Screen
      isScrollable={false}
      title={t("reissue.title")}
      subtitle={grade ? formatTarget({ grade, className, department }) : t("summary.wholeSchool")}
      footer={
        students.length > 0 && (
          <Button
            tone="school"
            label={t("reissue.submit", { count: students.length })}
            disabled={!isOnline}
            onPress={() => run.start(createResetBatches(students))}
          />
        )
      }
    >
      <GroupedList
        query={query}
        header={
          students.length > 0 ? (
            <Banner tone="exam" icon="warning" message={t("reissue.warning")} />
          ) : undefined
        }
        empty={<EmptyState icon="checkmark-done" tone="success" title={t("reissue.empty")} />}
        renderRow={(student) => (
          <ListRow title={student.displayName} subtitle={formatPosition(student)} />
        )}
      />
    </Screen>
  );
}
