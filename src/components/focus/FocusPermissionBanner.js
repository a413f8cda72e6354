import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { useAdapters } from "../../device/AdapterContext";
import { SPACING } from "../../theme";
import { Banner } from "../Banner";
import { Button } from "../Button";

/** Explains a `status` other than "granted" and offers the way to change it. */
export function FocusPermissionBanner({ status, onChange }) {
  const { t } = useTranslation("focus");
  const { focusLock } = useAdapters();
  // iOS rejects the request when the student declines, and may keep the status undetermined.
  const request = useMutation({
    mutationFn: () => focusLock.requestPermission(),
    onSettled: onChange,
  });
  const isDenied = status === "denied" || request.isError;

  if (status === "unavailable") {
    return (
      <Banner
        tone="neutral"
        title={t("permission.unavailable")}
        message={t("permission.unavailableReason")}
      />
    );
  }
  return (
    <Banner
      tone={isDenied ? "exam" : "brand"}
      icon={isDenied ? "warning" : "shield-checkmark"}
      title={t(isDenied ? "permission.denied" : "permission.undetermined")}
      message={t("permission.reason", { context: Platform.OS })}
    >
      <Button
        isCompact
        tone={isDenied ? "exam" : "brand"}
        label={t("permission.allow")}
        onPress={() => request.mutate()}
        style={styles.button}
      />
      {isDenied && (
        <Button
          isCompact
          variant="plain"
          tone="exam"
          label={t("common:openSystemSettings")}
          onPress={() => focusLock.openPermissionSettings()}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.xs },
});
