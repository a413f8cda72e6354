import { useWindowDimensions } from "react-native";

import { getTextMetrics, useTheme } from "../../theme";

/** Returns the size at which text is drawn, after the app's and the system's text scales. */
export function useFontSize({ variant, scale }) {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { style, maxFontSizeMultiplier } = getTextMetrics(variant, textScale * scale);
  return style.fontSize * Math.min(fontScale, maxFontSizeMultiplier);
}
