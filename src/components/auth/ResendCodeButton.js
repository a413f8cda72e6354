import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useNow } from "../../hooks/useNow";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Button } from "../Button";

const RESEND_INTERVAL_MS = 30_000;

/** Shows a countdown for 30 seconds after it mounts. Change its `key` to start the interval again. */
export function ResendCodeButton({ isLoading, onPress }) {
  const { t } = useTranslation("auth");
  const now = useNow(1000);
  const [sentAt] = useState(now);
  const seconds = Math.ceil((RESEND_INTERVAL_MS - (now - sentAt)) / 1000);

  if (seconds > 0) {
    return (
      <AppText isTabular color="textSecondary" align="center" style={styles.countdown}>
        {t("code.resendIn", { seconds })}
      </AppText>
    );
  }
  return (
    <Button
      variant="plain"
      icon="refresh"
      label={t("code.resend")}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md },
});
