import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useUnsentWrites } from "../../hooks/sync/useWrites";
import { useIsOnline } from "../../hooks/useIsOnline";
import { GUTTER, SPACING, TOUCH_TARGET, useTone } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

/** Returns null while writes go through on their first attempt, so that the strip does not flash. */
function getSyncStatus(writes, isOnline) {
  const failedCount = writes.filter((write) => write.status === "failed").length;
  const count = writes.length;
  if (failedCount > 0) {
    return { key: "failed", count: failedCount, icon: "alert-circle", tone: "danger" };
  }
  if (!isOnline) {
    return {
      key: count > 0 ? "offlineUnsent" : "offline",
      count,
      icon: "cloud-offline",
      tone: "neutral",
    };
  }
  if (writes.some((write) => write.isDeferred)) {
    return { key: "sending", count, icon: "sync", tone: "brand" };
  }
  return null;
}

export function SyncStatusStrip() {
  const { t } = useTranslation("sync");
  const status = getSyncStatus(useUnsentWrites(), useIsOnline());
  const hue = useTone(status?.tone);
  if (!status) return null;
  const label = t(`strip.${status.key}`, { count: status.count });

  return (
    <Touchable
      aria-label={label}
      aria-live="polite"
      onPress={() => router.push("/unsent-changes")}
      style={[styles.strip, { backgroundColor: hue.tint, borderTopColor: hue.border }]}
    >
      <Icon name={status.icon} size={18} color={hue.text} />
      <AppText
        variant="caption"
        weight="semibold"
        maxScale={1.5}
        color={hue.text}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color={hue.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
  },
  label: { flex: 1 },
});
