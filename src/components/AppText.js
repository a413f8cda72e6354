import { StyleSheet, Text } from "react-native";

import { getTextMetrics, useColor, useTheme } from "../theme";

/** `maxScale` caps text enlargement where the layout cannot grow, such as a grid cell. */
export function AppText({
  variant = "body",
  color = "text",
  weight,
  align,
  maxScale,
  isTabular = false,
  style,
  ...props
}) {
  const { textScale } = useTheme();
  const textColor = useColor(color);
  const metrics = getTextMetrics(variant, textScale, { weight, maxScale });

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={metrics.maxFontSizeMultiplier}
      style={[
        styles.text,
        metrics.style,
        { color: textColor, textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ["tabular-nums"] },
});
