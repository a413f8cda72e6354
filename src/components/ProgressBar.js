import { StyleSheet, View } from "react-native";

import { useTheme, useTone } from "../theme";

/** Returns `value` limited to 0–1 and the props that expose it, or hide it when `label` is absent. */
export function describeProgress(value, label) {
  const fraction = Math.min(1, Math.max(0, value || 0));
  const accessibilityProps = label
    ? {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.round(fraction * 100),
      }
    : { "aria-hidden": true };
  return { fraction, accessibilityProps };
}

/** `value` is from 0 to 1. Omit `label` when adjacent text states the same figure. */
export function ProgressBar({
  value,
  label,
  tone = "brand",
  height = 8,
  color,
  trackColor,
  style,
}) {
  const { colors } = useTheme();
  const hue = useTone(tone);
  const { fraction, accessibilityProps } = describeProgress(value, label);

  return (
    <View
      style={[styles.bar, { height, backgroundColor: trackColor ?? colors.track }, style]}
      {...accessibilityProps}
    >
      <View
        style={[
          styles.bar,
          { height, width: `${fraction * 100}%`, backgroundColor: color ?? hue.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: "hidden", borderRadius: 4 },
});
