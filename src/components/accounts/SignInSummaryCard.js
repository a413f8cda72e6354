import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { Row } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { formatTarget } from "../school/labels";

function findCounts(summary, schoolClass) {
  if (!schoolClass) return summary;
  return summary.classes.find((item) => formatTarget(item) === formatTarget(schoolClass));
}

/** How many students of the school, or of `schoolClass`, have set their own password. */
export function SignInSummaryCard({ summary, schoolClass }) {
  const { t } = useTranslation("accounts");
  const { studentCount = 0, signedInCount } = findCounts(summary, schoolClass) ?? {};
  const waitingCount = studentCount - signedInCount;

  if (studentCount === 0) return null;
  return (
    <Card tone="school">
      <AppText variant="caption" weight="semibold" color="school">
        {schoolClass ? formatTarget(schoolClass) : t("summary.wholeSchool")}
      </AppText>
      <AppText variant="title" isTabular>
        {t("summary.signedIn", { signedInCount, studentCount })}
      </AppText>
      <ProgressBar tone="school" value={signedInCount / studentCount} />
      {waitingCount > 0 && (
        <Row justify="space-between" wrap>
          <AppText color="textSecondary">{t("summary.waiting", { count: waitingCount })}</AppText>
          <Button
            isCompact
            variant="plain"
            tone="school"
            icon="print"
            label={t("reissue.title")}
            onPress={() =>
              router.push({ pathname: "/staff/accounts/reissue", params: schoolClass })
            }
          />
        </Row>
      )}
    </Card>
  );
}
