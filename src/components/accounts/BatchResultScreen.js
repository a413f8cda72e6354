import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { createResetBatches } from "../../hooks/accounts/useAccountBatches";
import { useCredentialExport } from "../../hooks/accounts/useCredentialExport";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { getErrorMessage } from "../../i18n/errors";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { IconSquare } from "../IconSquare";
import { Column, Row } from "../Layout";
import { ListRow } from "../ListRow";
import { ProgressBar } from "../ProgressBar";
import { ProgressRing } from "../ProgressRing";
import { joinLabels } from "../school/labels";
import { Screen, useContentPadding } from "../Screen";
import { copyCredential } from "./CredentialCard";
import { formatPosition } from "./labels";
import { GroupedItem } from "../school/ListParts";

function BatchProgress({ run }) {
  const { t } = useTranslation("accounts");
  const fraction = run.completedCount / run.totalCount;

  return (
    <Column align="center" gap="md" style={styles.progress}>
      <ProgressRing tone="school" size={168} value={fraction} label={t("run.title")}>
        <AppText variant="figure" maxScale={1.2} isTabular>
          {Math.floor(fraction * 100)}%
        </AppText>
      </ProgressRing>
      <AppText variant="heading" isTabular>
        {t("run.progress", { completedCount: run.completedCount, totalCount: run.totalCount })}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t("run.keepOpen")}
      </AppText>
    </Column>
  );
}

function BatchOutcome({ run }) {
  const { t } = useTranslation("accounts");
  const { credentials, updatedCount, deactivatedCount, accountsWithoutPassword } = run;

  if (run.status === "failed") {
    const counts = { completedCount: run.completedCount, totalCount: run.totalCount };
    return (
      <Card style={styles.card}>
        <Banner tone="danger" title={t("run.stopped")} message={getErrorMessage(run.error)} />
        <AppText weight="semibold" isTabular>
          {t("run.progress", counts)}
        </AppText>
        <ProgressBar tone="school" value={run.completedCount / run.totalCount} />
        <Button tone="school" icon="play" label={t("run.resume")} onPress={run.resume} />
      </Card>
    );
  }
  return (
    <>
      <Card tone="success">
        <Row gap="md">
          <IconSquare icon="checkmark" tone="success" size={44} />
          <Column grow>
            <AppText role="alert" variant="heading">
              {credentials.length ? t("run.issued", { count: credentials.length }) : t("run.done")}
            </AppText>
            {updatedCount + deactivatedCount > 0 && (
              <AppText variant="caption" color="textSecondary">
                {joinLabels(
                  updatedCount && t("run.updated", { count: updatedCount }),
                  deactivatedCount && t("run.deactivated", { count: deactivatedCount }),
                )}
              </AppText>
            )}
          </Column>
        </Row>
      </Card>
      {accountsWithoutPassword.length > 0 && (
        <Banner
          tone="exam"
          icon="warning"
          message={t("run.missingPasswords", { count: accountsWithoutPassword.length })}
        >
          <Button
            isCompact
            tone="exam"
            label={t("run.issueMissing")}
            onPress={() => run.start(createResetBatches(accountsWithoutPassword))}
          />
        </Banner>
      )}
    </>
  );
}

function CredentialRow({ credential }) {
  const { t } = useTranslation("accounts");
  const { account, temporaryPassword } = credential;

  return (
    <ListRow
      title={account.displayName}
      subtitle={formatPosition(account)}
      accessibilityHint={t("slips.copy")}
      onPress={() => copyCredential(credential)}
      trailing={
        <Column align="flex-end">
          <AppText weight="semibold" maxScale={1.2} isTabular>
            {account.loginId}
          </AppText>
          <AppText color="textSecondary" maxScale={1.2} isTabular>
            {temporaryPassword}
          </AppText>
        </Column>
      }
    />
  );
}

function CredentialList({ run }) {
  const { t } = useTranslation("accounts");
  const { credentials } = run;

  return (
    <FlashList
      data={credentials}
      keyExtractor={({ account }) => account.id}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <BatchOutcome run={run} />
          {credentials.length > 0 && (
            <Banner tone="neutral" icon="eye-off" message={t("slips.shownOnceAll")} />
          )}
        </Column>
      }
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === credentials.length - 1}>
          <CredentialRow credential={item} />
        </GroupedItem>
      )}
    />
  );
}

/** The progress of a `useAccountBatches` run, then its passwords with the ways to hand them out. */
export function BatchResultScreen({ title, run }) {
  const { t } = useTranslation("accounts");
  const { printing, sharing } = useCredentialExport(run.credentials);
  const isRunning = run.status === "running";
  const hasCredentials = run.credentials.length > 0;
  // Printing does not lift the guard: the print dialog does not report whether it was cancelled.
  useDiscardGuard(isRunning || hasCredentials, {
    title: t(isRunning ? "leave.runningTitle" : "leave.title"),
    message: t("leave.message"),
    confirmLabel: t("leave.confirm"),
    cancelLabel: t("leave.cancel"),
  });

  const footer = !isRunning && hasCredentials && (
    <Row wrap>
      <Button
        grow
        variant="outline"
        tone="school"
        icon="grid"
        label={t("slips.spreadsheet")}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      <Button
        grow
        tone="school"
        icon="print"
        label={t("slips.print")}
        isLoading={printing.isPending}
        onPress={() => printing.mutate()}
      />
    </Row>
  );

  return (
    <Screen backKind="close" title={title} isScrollable={isRunning} footer={footer}>
      {isRunning ? <BatchProgress run={run} /> : <CredentialList run={run} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: "center" },
  card: { gap: SPACING.md },
  header: { marginBottom: SPACING.md },
});
