import { StyleSheet, View } from "react-native";

import { SPACING, useTone } from "../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconSquare } from "./IconSquare";

export function EmptyState({
  icon,
  tone = "brand",
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}) {
  const hue = useTone(tone);

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.sheet, styles.leftSheet, { backgroundColor: hue.fill }]} />
        <View style={[styles.sheet, styles.rightSheet, { backgroundColor: hue.border }]} />
        <IconSquare icon={icon} tone={tone} size={64} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {actionLabel && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          tone={tone}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  illustration: { alignItems: "center", justifyContent: "center", marginBottom: SPACING.lg },
  sheet: { position: "absolute", width: 56, height: 56, borderRadius: 16 },
  leftSheet: { transform: [{ translateX: -26 }, { translateY: 4 }, { rotate: "-14deg" }] },
  rightSheet: { transform: [{ translateX: 26 }, { translateY: 4 }, { rotate: "14deg" }] },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
