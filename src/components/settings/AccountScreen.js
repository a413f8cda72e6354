import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useSignOut } from "../../hooks/auth/useSignOut";
import { useProfile } from "../../hooks/settings/useProfile";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { IconSquare } from "../IconSquare";
import { Column } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Screen } from "../Screen";
import { NameSheet } from "./NameSheet";
import { LinkRow } from "./SettingsGroup";

export function AccountScreen() {
  const { t } = useTranslation("settings");
  const user = useProfile();
  const confirmSignOut = useSignOut();
  const [isRenaming, setIsRenaming] = useState(false);
  if (!user) return null;
  const isSchoolAccount = user.accountType === "school";
  const isNameManaged = isSchoolAccount && user.role === "student";

  return (
    <Screen title={t("account.title")}>
      <Column gap="sm" align="center" style={styles.profile}>
        <IconSquare isTinted icon="person" size={72} />
        <AppText variant="title" align="center">
          {t(`account.types.${user.accountType}`)}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.identifier}>
          {user.email ?? `${user.schoolName} · ${user.loginId}`}
        </AppText>
      </Column>
      <ListGroup>
        <ListRow
          icon="person"
          title={t("account.name")}
          value={user.displayName}
          subtitle={isNameManaged && t("account.nameManaged")}
          onPress={isNameManaged ? undefined : () => setIsRenaming(true)}
        />
        {isSchoolAccount && (
          <LinkRow
            icon="key"
            tone="exam"
            title={t("auth:password.changeTitle")}
            href="/settings/password"
          />
        )}
        <ListRow
          icon="log-out"
          tone="neutral"
          title={t("auth:signOut.action")}
          trailing={null}
          onPress={confirmSignOut}
        />
      </ListGroup>
      <ListGroup>
        <LinkRow
          leading={<IconSquare isTinted icon="trash" tone="danger" />}
          title={t("deletion.title")}
          titleColor="danger"
          href="/settings/delete-account"
        />
      </ListGroup>
      {isRenaming && (
        <NameSheet displayName={user.displayName} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identifier: { alignSelf: "stretch" },
  profile: { paddingVertical: SPACING.lg },
});
