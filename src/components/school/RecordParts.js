import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorMessage } from "../../i18n/errors";
import { discardWrite, retryWrite } from "../../services/writeQueue";
import { confirmAction } from "../../store/overlay.store";
import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { IconSquare } from "../IconSquare";
import { Column, Row } from "../Layout";
import { ProgressBar } from "../ProgressBar";

/** The top of a card: an icon, a title and a caption. `isHeading` marks a screen's main title. */
export function RecordTitle({ icon, tone, title, caption, isHeading = false }) {
  const { isLargeText } = useTheme();
  const titleProps = isHeading
    ? { variant: "title", role: "heading", "aria-level": 2 }
    : { variant: "label", numberOfLines: isLargeText ? undefined : 2 };

  return (
    <Row gap="md">
      {!isLargeText && <IconSquare icon={icon} tone={tone} size={isHeading ? 48 : 40} />}
      <Column grow>
        <AppText {...titleProps}>{title}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function FactRow({ icon, children }) {
  return (
    <Row style={styles.fact}>
      <Icon name={icon} size={17} color="textSecondary" />
      <AppText isTabular>{children}</AppText>
    </Row>
  );
}

/** A bar with its figure, such as the seats taken or the students who submitted. */
export function CountBar({ count, total, label, tone = "school" }) {
  return (
    <Row gap="md" wrap>
      <ProgressBar value={count / total} tone={tone} height={6} style={styles.bar} />
      <AppText isTabular variant="caption" weight="semibold" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

/** States that the queued `write` has not reached the school. Texts are `<namespace>:unsent.*`. */
export function UnsentBanner({ namespace, write }) {
  const { t } = useTranslation(namespace);
  const isFailed = write.status === "failed";

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t("unsent.cancelTitle"),
      confirmLabel: t("unsent.cancel"),
      cancelLabel: t("common:close"),
      isDestructive: true,
    });
    if (isConfirmed) await discardWrite(write.id);
  }

  return (
    <Banner
      tone={isFailed ? "danger" : "exam"}
      icon={isFailed ? "alert-circle" : "cloud-upload"}
      title={t("unsent.title")}
      message={isFailed ? getErrorMessage(write.error) : t(`unsent.${write.status}`)}
    >
      {write.status === "sending" && (
        <ProgressBar tone="exam" value={write.progress} label={t("unsent.sending")} />
      )}
      <Row wrap style={styles.actions}>
        {isFailed && (
          <Button
            isCompact
            tone="danger"
            label={t("common:retry")}
            onPress={() => retryWrite(write.id)}
          />
        )}
        <Button
          isCompact
          variant="outline"
          tone="neutral"
          label={t("unsent.cancel")}
          onPress={confirmCancellation}
        />
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: "100%" },
  bar: { flex: 1, minWidth: 80 },
  actions: { marginTop: SPACING.xs },
});
