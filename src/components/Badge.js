import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, useTone } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function Badge({ label, icon, tone = "neutral", style }) {
  const hue = useTone(tone);

  return (
    <View style={[styles.badge, { backgroundColor: hue.tint, borderColor: hue.border }, style]}>
      {icon && <Icon name={icon} size={13} color={hue.text} />}
      <AppText variant="caption" weight="semibold" color={hue.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
  },
});
