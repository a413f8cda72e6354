import { useState } from "react";
import { StyleSheet } from "react-native";

import { getTextMetrics } from "../../theme";
import { Icon } from "../Icon";
import { GRID_LETTER_SPACING, GRID_MAX_TEXT_SCALE } from "./gridMetrics";
import { GridText } from "./GridText";

const MIN_FONT_SIZE = 9;
const ICON_SIZE = 10;
// A Hangul word of more than six syllables wraps instead.
const UNBREAKABLE_WORD_PATTERN = /[a-z]+|(?<![가-힣])[가-힣]{1,6}(?![가-힣])/gi;

/** The approximate advance width of `character` in Pretendard SemiBold, in em. */
function getCharacterWidth(character) {
  if (/[mwMW가-힣]/.test(character)) return 0.87;
  if (/[ijlI ]/.test(character)) return 0.26;
  if (/[frt]/.test(character)) return 0.38;
  return /[A-Z]/.test(character) ? 0.72 : 0.59;
}

function getFittingFontSize(text, width) {
  const emWidth = [...text].reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return (width - GRID_LETTER_SPACING * text.length) / emWidth;
}

/**
 * Text that shrinks, down to MIN_FONT_SIZE, to fit the width of its cell. With several lines only
 * each word must fit.
 */
export function CellText({
  variant = "micro",
  numberOfLines = 1,
  icon,
  color,
  style,
  children,
  ...props
}) {
  const [width, setWidth] = useState(Infinity);
  const textWidth = icon ? width - ICON_SIZE : width;
  const segments =
    numberOfLines === 1 ? [children] : (children.match(UNBREAKABLE_WORD_PATTERN) ?? []);
  const fittingSize = Math.min(
    ...segments.map((segment) => getFittingFontSize(segment, textWidth)),
  );
  const { fontSize } = getTextMetrics(variant, 1).style;
  const fittingScale = Math.max(fittingSize, MIN_FONT_SIZE) / fontSize;

  return (
    <GridText
      variant={variant}
      color={color}
      numberOfLines={numberOfLines}
      maxScale={Math.min(fittingScale, GRID_MAX_TEXT_SCALE)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.text, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
      {children}
    </GridText>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: "stretch", marginHorizontal: 2 },
});
