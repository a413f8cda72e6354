import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { formatDate } from "../../i18n/format";
import { discardWrite, retryWrite } from "../../services/writeQueue";
import { confirmAction } from "../../store/overlay.store";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { IconSquare } from "../IconSquare";
import { Column, Row } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { useContentPadding } from "../Screen";

const STATUS_STYLES = {
  queued: { icon: "time", tone: "neutral" },
  sending: { icon: "arrow-up-circle", tone: "brand" },
  failed: { icon: "alert-circle", tone: "danger" },
};

function UnsentWriteCard({ write }) {
  const { t } = useTranslation("sync");
  const isOnline = useIsOnline();
  const description = t(write.description.key, {
    replace: write.description.values,
    count: write.description.values?.count,
  });

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: t("discard.title"),
      message: t("discard.message", { description }),
      confirmLabel: t("discard.action"),
      isDestructive: true,
    });
    if (isConfirmed) await discardWrite(write.id);
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconSquare isTinted size={40} {...STATUS_STYLES[write.status]} />
        <Column grow>
          <AppText variant="label">{description}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`status.${write.status}`)} · {formatDate(write.createdAt, "dateTime")}
          </AppText>
        </Column>
      </Row>
      {write.status === "sending" && write.files && (
        <ProgressBar value={write.progress} label={t("status.sending")} />
      )}
      {write.status === "failed" && (
        <AppText color="danger">{getErrorMessage(write.error)}</AppText>
      )}
      <Row wrap>
        <Button
          grow
          isCompact
          variant="tinted"
          tone="neutral"
          icon="trash-outline"
          label={t("discard.action")}
          aria-label={`${t("discard.action")}: ${description}`}
          onPress={confirmDiscard}
        />
        {isOnline && write.status !== "sending" && (
          <Button
            grow
            isCompact
            variant="tinted"
            icon="refresh"
            label={t("common:retry")}
            aria-label={`${t("common:retry")}: ${description}`}
            onPress={() => retryWrite(write.id)}
          />
        )}
      </Row>
    </Card>
  );
}

export function UnsentWriteList({ writes, header }) {
  return (
    <FlashList
      data={writes}
      keyExtractor={(write) => write.id}
      renderItem={({ item }) => <UnsentWriteCard write={item} />}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  card: { gap: SPACING.md, marginBottom: SPACING.md },
});
