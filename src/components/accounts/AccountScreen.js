import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount, useAccountMutation } from "../../hooks/accounts/useAccounts";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { formatDate } from "../../i18n/format";
import {
  resetPasswords,
  setAccountsActive,
  updateStudentAccount,
} from "../../services/accounts.service";
import { confirmAction, showToast } from "../../store/overlay.store";
import { useCurrentUser } from "../../store/session.store";
import { useTheme } from "../../theme";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { IconSquare } from "../IconSquare";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { QueryState } from "../QueryState";
import { joinLabels } from "../school/labels";
import { ConnectionBanner } from "../school/StaffParts";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { StudentFormSheet } from "./AccountForms";
import { CredentialCard } from "./CredentialCard";
import { formatPosition, getStatusBadge } from "./labels";
import { BadgeRow } from "../school/ListParts";

const LOG_ICONS = {
  created: "person-add",
  updated: "create",
  password_reset: "key",
  deactivated: "ban",
  reactivated: "refresh",
};

const onError = (error) => showToast(getErrorMessage(error), "error");

function AccountActions({ account, onReset }) {
  const { t } = useTranslation("accounts");
  const isOnline = useIsOnline();
  const reset = useAccountMutation(() => resetPasswords([account.id]), {
    onSuccess: ([credential]) => onReset(credential),
    onError,
  });
  const activation = useAccountMutation((isActive) => setAccountsActive([account.id], isActive), {
    onSuccess: (_, isActive) => showToast(t(isActive ? "log.reactivated" : "log.deactivated")),
    onError,
  });

  async function confirmMutation(key, mutate) {
    const isConfirmed = await confirmAction({
      title: t(`${key}.title`),
      message: t(`${key}.message`, { name: account.displayName }),
      confirmLabel: t(`${key}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  if (!account.isActive) {
    return (
      <Button
        tone="school"
        icon="refresh"
        label={t("detail.reactivate")}
        disabled={!isOnline}
        isLoading={activation.isPending}
        onPress={() => activation.mutate(true)}
      />
    );
  }
  return (
    <>
      <Button
        variant="tinted"
        tone="school"
        icon="key"
        label={t("reset.action")}
        disabled={!isOnline}
        isLoading={reset.isPending}
        onPress={() => confirmMutation("reset", reset.mutate)}
      />
      <Button
        variant="plain"
        tone="danger"
        label={t("deactivation.action")}
        disabled={!isOnline}
        isLoading={activation.isPending}
        onPress={() => confirmMutation("deactivation", () => activation.mutate(false))}
      />
    </>
  );
}

function AccountDetails({ account }) {
  const { t } = useTranslation("accounts");
  const { lastSignInAt } = account;

  return (
    <>
      <ListGroup>
        <BadgeRow
          leading={<IconSquare icon="person" tone="school" size={48} />}
          title={account.loginId}
          subtitle={t("fields.loginId")}
          badge={getStatusBadge(account)}
        />
        <ListRow
          title={t("detail.lastSignIn")}
          value={lastSignInAt ? formatDate(lastSignInAt, "yearMonthDay") : t("detail.never")}
        />
      </ListGroup>
      {account.log.length > 0 && (
        <>
          <SectionHeader title={t("detail.history")} />
          <ListGroup>
            {account.log.map((entry) => (
              <ListRow
                key={entry.id}
                leading={<IconSquare isTinted icon={LOG_ICONS[entry.action]} tone="school" />}
                title={t(`log.${entry.action}`)}
                subtitle={joinLabels(formatDate(entry.createdAt, "dateTime"), entry.actorName)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

export function AccountScreen({ id }) {
  const { t } = useTranslation("accounts");
  const query = useAccount(id);
  const isOwnAccount = useCurrentUser()?.id === id;
  const [credential, setCredential] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  const { isLargeText } = useTheme();
  const account = query.data;
  const accountActions = account && !isOwnAccount && (
    <AccountActions account={account} onReset={setCredential} />
  );

  function finishEditing() {
    setIsEditing(false);
    showToast(t("common:saved"));
  }

  return (
    <Screen
      title={account?.displayName ?? t("common:tabs.accounts")}
      subtitle={account && formatPosition(account)}
      onRefresh={query.refetch}
      actions={
        account?.role === "student" && (
          <IconButton
            icon="create-outline"
            label={t("detail.edit")}
            onPress={() => setIsEditing(true)}
          />
        )
      }
      footer={!isLargeText && accountActions}
    >
      <ConnectionBanner />
      {credential && <CredentialCard credential={credential} />}
      {isLargeText && accountActions}
      <QueryState query={query}>{(data) => <AccountDetails account={data} />}</QueryState>
      {isEditing && (
        <StudentFormSheet
          account={account}
          title={t("detail.edit")}
          submitLabel={t("common:save")}
          save={(fields) => updateStudentAccount(id, fields)}
          onSaved={finishEditing}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
