import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { createStylesHook, RADIUS, SPACING, useTheme } from "../../theme";

const CELL_PADDING = SPACING.md;
const CHARACTER_WIDTH = 7;
const MIN_COLUMN_LENGTH = 5;
const MAX_COLUMN_LENGTH = 24;
// A column wraps at this many characters at the narrowest; beyond that the table scrolls.
const WRAP_LENGTH = 11;

/** Counts Hangul and Hanja twice, as they are twice as wide as Latin letters. */
function getDisplayLength(text) {
  return text.replace(/[\u1100-\uFFFF]/g, "..").length;
}

function getColumnLengths(textRows) {
  return textRows[0].map((_, columnIndex) => {
    const lengths = textRows.map((row) => getDisplayLength(row[columnIndex] ?? ""));
    return Math.min(MAX_COLUMN_LENGTH, Math.max(MIN_COLUMN_LENGTH, ...lengths));
  });
}

/** `rows` are arrays of cell elements, the header first. `textRows` has their text, for sizing. */
export function DataTable({ rows, textRows, scale = 1 }) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(0);
  const characterWidth = CHARACTER_WIDTH * textScale * fontScale * scale;
  const columnStyles = getColumnLengths(textRows).map((length) => ({
    flexGrow: length,
    flexBasis: Math.min(length, WRAP_LENGTH) * characterWidth + 2 * CELL_PADDING,
  }));
  const minWidth = columnStyles.reduce((sum, column) => sum + column.flexBasis, 0);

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
