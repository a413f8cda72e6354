import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatCountdown, getPlannedEnd } from "../../domain/focusSession";
import { useNow } from "../../hooks/useNow";
import { getErrorMessage } from "../../i18n/errors";
import { formatDate } from "../../i18n/format";
import { endFocusSession } from "../../services/focusTimer";
import { confirmAction, showToast } from "../../store/overlay.store";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { Card } from "../Card";
import { ProgressRing } from "../ProgressRing";

function CountdownRing({ session }) {
  const { t } = useTranslation("focus");
  const plannedEnd = getPlannedEnd(session);
  const remainingMs = Math.min(plannedEnd - useNow(1000), session.plannedMin * 60_000);

  return (
    <ProgressRing value={remainingMs / (session.plannedMin * 60_000)} size={232} thickness={16}>
      <AppText
        role="timer"
        aria-label={t("remaining", { count: Math.ceil(remainingMs / 60_000) })}
        variant="display"
        maxScale={1.1}
        isTabular
      >
        {formatCountdown(remainingMs)}
      </AppText>
      <AppText color="textSecondary" maxScale={1.3}>
        {t("until", { time: formatDate(plannedEnd, "time") })}
      </AppText>
    </ProgressRing>
  );
}

export function FocusCountdown({ session }) {
  const { t } = useTranslation("focus");
  const endMutation = useMutation({
    mutationFn: endFocusSession,
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });

  async function confirmEndEarly() {
    const isConfirmed = await confirmAction({
      title: t("endDialog.title"),
      message: t("endDialog.message"),
      confirmLabel: t("endDialog.confirm"),
      cancelLabel: t("endDialog.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) {
      endMutation.mutate();
    }
  }

  return (
    <Card style={styles.card}>
      <Badge icon="lock-closed" tone="brand" label={t("appsLocked")} />
      <CountdownRing session={session} />
      <AppText color="textSecondary" align="center">
        {t("unlocksAutomatically")}
      </AppText>
      <Button
        variant="outline"
        tone="neutral"
        label={t("endEarly")}
        isLoading={endMutation.isPending}
        onPress={confirmEndEarly}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.lg, paddingTop: SPACING.xl },
  button: { alignSelf: "stretch" },
});
