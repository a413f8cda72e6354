import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { useReminderKinds } from "../../hooks/reminders/useReminderKinds";
import { useCurrentUser } from "../../store/session.store";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Screen } from "../Screen";
import { SwitchRow } from "../SwitchRow";

const REMINDER_OPTIONS = [
  { kind: "morningSummary", icon: "sunny", tone: "exam" },
  { kind: "nextClass", icon: "calendar", tone: "timetable" },
  { kind: "review", icon: "refresh", tone: "notes" },
  { kind: "focusEnd", icon: "timer", tone: "brand" },
  { kind: "deadline", icon: "clipboard", tone: "school", needsSchoolAccount: true },
];

export function ReminderSettingsScreen() {
  const { t } = useTranslation("reminders");
  const { notifications } = useAdapters();
  const isSchoolAccount = useCurrentUser()?.accountType === "school";
  const { enabledKinds, hasPermission, setKindEnabled } = useReminderKinds();
  const options = REMINDER_OPTIONS.filter(
    (option) => isSchoolAccount || !option.needsSchoolAccount,
  );

  return (
    <Screen title={t("title")}>
      {enabledKinds.length > 0 && hasPermission === false && (
        <Banner tone="exam" icon="notifications-off" title={t("denied")} message={t("deniedHint")}>
          <Button
            isCompact
            tone="exam"
            label={t("common:openSystemSettings")}
            onPress={() => notifications.openPermissionSettings()}
          />
        </Banner>
      )}
      <ListGroup>
        {options.map(({ kind, icon, tone }) => (
          <SwitchRow
            key={kind}
            icon={icon}
            tone={tone}
            title={t(`${kind}.label`)}
            subtitle={t(`${kind}.hint`)}
            value={enabledKinds.includes(kind)}
            onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </ListGroup>
      {enabledKinds.length > 0 && notifications.needsExactAlarmOptIn && (
        <ListGroup>
          <ListRow
            icon="alarm"
            tone="neutral"
            title={t("exactAlarms.label")}
            subtitle={t("exactAlarms.hint")}
            onPress={() => notifications.openExactAlarmSettings()}
          />
        </ListGroup>
      )}
      <AppText variant="caption" color="textSecondary">
        {t("footnote")}
      </AppText>
    </Screen>
  );
}
