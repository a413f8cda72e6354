import { useContext } from "react";
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { useIsScreenReaderEnabled } from "../../hooks/useIsScreenReaderEnabled";
import { GUTTER, SPACING, useColor } from "../../theme";
import { describeFormula } from "./formulaSpeech";
import { getFormulaSvg } from "./formulaSvg";
import { TextStyleContext } from "./RichTextContext";
import { TextBlock } from "./TextBlock";
import { useFontSize } from "./useFontSize";

// TeX's x-height is lower than Pretendard's.
const FORMULA_SIZE_RATIO = 1.08;
// An inline formula cannot wrap, so it shrinks to at most this share of the window's width.
const MAX_INLINE_WIDTH_RATIO = 0.68;
// A cut-off formula can look complete, so a block shrinks this far before it scrolls.
const MIN_BLOCK_SIZE_RATIO = 0.7;
const MAX_LINE_HEIGHT_EM = 1.6;

/** Whether the inline formula `tex`, such as a matrix, is taller than a line of text. */
export function isTallFormula(tex) {
  return getFormulaSvg(tex, false)?.height > MAX_LINE_HEIGHT_EM;
}

function useEmSize() {
  return useFontSize(useContext(TextStyleContext)) * FORMULA_SIZE_RATIO;
}

function FormulaImage({ label, svg, emSize, style }) {
  const color = useColor(useContext(TextStyleContext).color);
  const size = { width: svg.width * emSize, height: svg.height * emSize };

  return (
    <View accessible role="img" aria-label={label} style={[size, style]}>
      <SvgXml xml={svg.xml} color={color} {...size} />
    </View>
  );
}

export function InlineFormula({ tex }) {
  const { width: windowWidth } = useWindowDimensions();
  const preferredEmSize = useEmSize();
  // A phone's screen reader skips a view that is nested in text, so it gets words instead.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const svg = getFormulaSvg(tex, false);
  const label = describeFormula(tex);
  if (!svg || isScreenReaderEnabled) return <Text>{label}</Text>;

  const emSize = Math.min(preferredEmSize, (windowWidth * MAX_INLINE_WIDTH_RATIO) / svg.width);
  // A view inside text stands on the baseline, so its descent has to be moved below it.
  // A tall formula stays there, as its descent would cover the next line.
  const descent = isTallFormula(tex) ? 0 : svg.depth * emSize;
  const baselineShift = { transform: [{ translateY: descent }] };
  return <FormulaImage label={label} svg={svg} emSize={emSize} style={baselineShift} />;
}

export function BlockFormula({ tex }) {
  const { width: windowWidth } = useWindowDimensions();
  const preferredEmSize = useEmSize();
  const svg = getFormulaSvg(tex, true);
  if (!svg) return <TextBlock>{tex}</TextBlock>;

  const fittingEmSize = (windowWidth - 2 * GUTTER) / svg.width;
  const emSize = Math.max(
    Math.min(preferredEmSize, fittingEmSize),
    preferredEmSize * MIN_BLOCK_SIZE_RATIO,
  );
  return (
    <ScrollView horizontal tabIndex={0} style={styles.block} contentContainerStyle={styles.content}>
      <FormulaImage label={describeFormula(tex, true)} svg={svg} emSize={emSize} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.sm },
});
