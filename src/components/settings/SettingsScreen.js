import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { useSignOut } from "../../hooks/auth/useSignOut";
import { useProfile } from "../../hooks/settings/useProfile";
import { useUnsentWrites } from "../../hooks/sync/useWrites";
import { LANGUAGES } from "../../i18n";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { IconSquare } from "../IconSquare";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Screen } from "../Screen";
import { DataExportRow } from "./DataExportRow";
import { PreferenceRow } from "./PreferenceRow";
import { SchoolDaySettings } from "./SchoolDaySettings";
import { LinkRow, SettingsGroup } from "./SettingsGroup";

function UnsentChangesRow() {
  const { t } = useTranslation("settings");
  const count = useUnsentWrites().length;

  return (
    <LinkRow
      icon="cloud-upload"
      tone="school"
      title={t("sync:title")}
      subtitle={count === 0 && t("unsent.none")}
      href="/unsent-changes"
    >
      {count > 0 && (
        <Row>
          <Badge tone="exam" icon="time" label={t("unsent.count", { count })} />
        </Row>
      )}
    </LinkRow>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  const user = useProfile();
  const confirmSignOut = useSignOut();
  if (!user) return null;
  const isStudent = user.role === "student";

  return (
    <Screen title={t("common:settings")}>
      <ListGroup>
        <LinkRow
          leading={<IconSquare isTinted icon="person" size={48} />}
          title={user.displayName || t("account.title")}
          subtitle={`${t(`account.types.${user.accountType}`)} · ${user.email ?? user.loginId}`}
          href="/settings/account"
        />
      </ListGroup>
      {isStudent && <SchoolDaySettings user={user} />}
      <SettingsGroup title={t("groups.display")}>
        <PreferenceRow name="language" values={["system", ...LANGUAGES]} icon="language" />
        <PreferenceRow name="theme" values={["system", "light", "dark"]} icon="moon" tone="notes" />
        <LinkRow
          icon="accessibility"
          tone="tutor"
          title={t("accessibility.title")}
          href="/settings/accessibility"
        />
      </SettingsGroup>
      <SettingsGroup title={t("groups.data")}>
        <UnsentChangesRow />
        {isStudent && <DataExportRow />}
        <LinkRow
          icon="shield-checkmark"
          tone="timetable"
          title={t("privacy.title")}
          href="/settings/privacy"
        />
      </SettingsGroup>
      <SettingsGroup title={t("groups.about")}>
        <LinkRow
          icon="document-text"
          tone="neutral"
          title={t("licenses.title")}
          href="/settings/licenses"
        />
        <ListRow
          icon="information-circle"
          tone="neutral"
          title={t("version")}
          value={Constants.expoConfig?.version}
        />
      </SettingsGroup>
      <Button
        variant="tinted"
        tone="neutral"
        icon="log-out-outline"
        label={t("auth:signOut.action")}
        onPress={confirmSignOut}
      />
    </Screen>
  );
}
