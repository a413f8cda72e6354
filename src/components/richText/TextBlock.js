import { useContext } from "react";

import { getTextMetrics, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { TextStyleContext } from "./RichTextContext";

/** A run of text in the style of the enclosing RichText. */
export function TextBlock(props) {
  const { variant, color, weight, align, scale } = useContext(TextStyleContext);
  const { textScale } = useTheme();

  return (
    <AppText
      variant={variant}
      color={color}
      align={align}
      {...getTextMetrics(variant, textScale * scale, { weight })}
      {...props}
    />
  );
}
