import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTone } from "../theme";
import { describeProgress } from "./ProgressBar";

/** `value` is from 0 to 1. `children` are centred inside the ring. */
export function ProgressRing({
  value,
  label,
  tone = "brand",
  size = 108,
  thickness = 11,
  children,
}) {
  const hue = useTone(tone);
  const { fraction, accessibilityProps } = describeProgress(value, label);
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: thickness, fill: "none" };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing} {...accessibilityProps}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={hue.fill} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={hue.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
