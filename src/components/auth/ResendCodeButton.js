import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useNow } from "../../hooks/useNow";
import { Button } from "../Button";

const RESEND_INTERVAL_MS = 30_000;

/** Disabled for 30 seconds after it mounts. Change its `key` to start the interval again. */
export function ResendCodeButton({ isLoading, onPress }) {
  const { t } = useTranslation("auth");
  const now = useNow(1000);
  const [sentAt] = useState(now);
  const seconds = Math.ceil((RESEND_INTERVAL_MS - (now - sentAt)) / 1000);

  return (
    <Button
      variant="plain"
      icon="refresh"
      label={seconds > 0 ? t("code.resendIn", { seconds }) : t("code.resend")}
      disabled={seconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
