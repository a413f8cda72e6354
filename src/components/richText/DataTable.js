import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { createStylesHook, RADIUS, SPACING, useTheme } from "../../theme";

const CELL_PADDING = 10;
const CHARACTER_WIDTH = 7.2;
// In characters. A column wraps down to WRAP_LENGTH or its longest word; then the table scrolls.
const MIN_LENGTH = 3;
const WRAP_LENGTH = 9;
const MAX_LENGTH = 24;

/** Estimates width in Latin letters: Hangul and Hanja count twice, and a TeX command once. */
function getDisplayLength(text) {
  return text
    .replace(/\\[a-z]+/gi, ".")
    .replace(/[$*{}^_]/g, "")
    .replace(/[\u1100-\uFFFF]/g, "..").length;
}

function getColumnStyle(texts, characterWidth) {
  const getMaxLength = (parts) =>
    Math.min(MAX_LENGTH, Math.max(MIN_LENGTH, ...parts.map(getDisplayLength)));
  const convertToWidth = (length) => length * characterWidth + 2 * CELL_PADDING;
  const textLength = getMaxLength(texts);
  const wordLength = getMaxLength(texts.join(" ").match(/\$[^$]+\$|\S+/g) ?? []);

  return {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: convertToWidth(textLength),
    minWidth: convertToWidth(Math.max(wordLength, Math.min(textLength, WRAP_LENGTH))),
  };
}

/** `rows` are arrays of cell elements, the header first. `textRows` has their text, for sizing. */
export function DataTable({ rows, textRows, scale = 1 }) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(0);
  const characterWidth = CHARACTER_WIDTH * textScale * fontScale * scale;
  const columnStyles = textRows[0].map((_, columnIndex) => {
    const texts = textRows.map((row) => row[columnIndex] ?? "");
    return getColumnStyle(texts, characterWidth);
  });
  const minWidth = columnStyles.reduce((sum, column) => sum + column.minWidth, 0);

  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      >
        <View role="table" style={{ width: Math.max(frameWidth, minWidth) }}>
          {rows.map((cells, rowIndex) => (
            <View key={rowIndex} role="row" style={rowIndex === 0 ? styles.header : styles.row}>
              {columnStyles.map((columnStyle, columnIndex) => (
                <View
                  key={columnIndex}
                  role={rowIndex === 0 ? "columnheader" : "cell"}
                  style={[styles.cell, columnStyle]}
                >
                  {cells[columnIndex]}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    overflow: "hidden",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: "row", backgroundColor: colors.surfaceMuted },
  row: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.border },
  cell: { justifyContent: "center", paddingHorizontal: CELL_PADDING, paddingVertical: SPACING.sm },
}));
