import { useContext } from "react";

import { getTextMetrics, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { TextStyleContext } from "./RichTextContext";

/**
 * A run of text in the style of the enclosing RichText. A phone does not enlarge a fixed line
 * height for an inline view, so `hasTallContent` leaves it to the platform.
 */
export function TextBlock({ hasTallContent = false, ...props }) {
  const { variant, color, weight, align, scale } = useContext(TextStyleContext);
  const { textScale } = useTheme();
  const { style, maxFontSizeMultiplier } = getTextMetrics(variant, textScale * scale, { weight });

  return (
    <AppText
      variant={variant}
      color={color}
      align={align}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[style, hasTallContent && { lineHeight: undefined }]}
      {...props}
    />
  );
}
