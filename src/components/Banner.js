import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, useTone } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column } from "./Layout";

/** An inline message. The "danger" tone is announced as an alert. */
export function Banner({ title, message, icon, tone = "brand", children }) {
  const hue = useTone(tone);
  const isError = tone === "danger";
  const defaultIcon = isError ? "alert-circle" : "information-circle";

  return (
    <View style={[styles.banner, { backgroundColor: hue.tint, borderColor: hue.border }]}>
      <Icon name={icon ?? defaultIcon} color={hue.accent} style={styles.icon} />
      <Column gap="xs" grow>
        {title && (
          <AppText weight="semibold" color={hue.text}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText role={isError ? "alert" : undefined} aria-live="polite" color={hue.text}>
            {message}
          </AppText>
        )}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  icon: { marginTop: 1 },
});
