import { Children, useEffect, useRef } from "react";
import { AccessibilityInfo, StyleSheet, Text } from "react-native";

import { getTextMetrics, useColor, useTheme } from "../theme";

// Native Text ignores aria-live, and role="alert" announces nothing by itself.
function LiveText(props) {
  const text = Children.toArray(props.children).join("");
  const announcedTextRef = useRef(props.role === "alert" ? null : text);

  useEffect(() => {
    if (text !== announcedTextRef.current) {
      announcedTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return <Text {...props} />;
}

/**
 * `maxScale` caps text enlargement where the layout cannot grow, such as a grid cell. A screen
 * reader announces plain text with `aria-live` when it changes, and an alert also when it appears.
 */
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
  const TextComponent = props["aria-live"] || props.role === "alert" ? LiveText : Text;

  return (
    <TextComponent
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
