import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { useShareLink } from "../../hooks/notes/useSharing";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { confirmAction, showToast } from "../../store/overlay.store";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { IconSquare } from "../IconSquare";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Sheet } from "../Sheet";

const FACT_ICONS = { readOnly: "eye-outline", noScans: "images-outline", copies: "copy-outline" };

const showError = (error) => showToast(getErrorMessage(error), "error");

function LinkActions({ note, revocation, isOnline }) {
  const { t } = useTranslation("notes");
  const { shareSheet } = useAdapters();
  const { title, shareUrl } = note;

  async function copyLink() {
    await Clipboard.setStringAsync(shareUrl);
    showToast(t("share.copied"));
  }

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: t("share.revokeTitle"),
      message: t("share.revokeMessage"),
      confirmLabel: t("share.revoke"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revocation.mutate(undefined, {
      onSuccess: () => showToast(t("share.revoked")),
      onError: showError,
    });
  }

  return (
    <>
      <Row wrap>
        <Button grow variant="outline" tone="notes" label={t("share.copy")} onPress={copyLink} />
        <Button
          grow
          tone="notes"
          icon="share-outline"
          label={t("share.send")}
          onPress={() => shareSheet.shareText({ title, message: `${title}\n${shareUrl}` })}
        />
      </Row>
      <Button
        variant="plain"
        tone="danger"
        label={t("share.revoke")}
        disabled={!isOnline}
        isLoading={revocation.isPending}
        onPress={confirmRevocation}
      />
    </>
  );
}

export function ShareSheet({ note, onClose }) {
  const { t } = useTranslation("notes");
  const isOnline = useIsOnline();
  const { creation, revocation } = useShareLink(note.id);

  const footer = note.shareUrl ? (
    <LinkActions note={note} revocation={revocation} isOnline={isOnline} />
  ) : (
    <Button
      tone="notes"
      icon="link"
      label={t("share.create")}
      disabled={!isOnline}
      isLoading={creation.isPending}
      onPress={() => creation.mutate(undefined, { onError: showError })}
    />
  );

  return (
    <Sheet title={t("share.title")} footer={footer} onClose={onClose}>
      <ListGroup>
        <ListRow
          title={note.title}
          subtitle={t(note.shareUrl ? "share.isShared" : "share.isPrivate")}
          leading={<IconSquare icon={note.shareUrl ? "link" : "lock-closed"} tone="notes" />}
        />
      </ListGroup>
      {Object.entries(FACT_ICONS).map(([name, icon]) => (
        <Row key={name} gap="md">
          <Icon name={icon} color="textSecondary" />
          <AppText color="textSecondary">{t(`share.facts.${name}`)}</AppText>
        </Row>
      ))}
      {!isOnline && <Banner tone="neutral" icon="cloud-offline" message={t("share.offline")} />}
    </Sheet>
  );
}
