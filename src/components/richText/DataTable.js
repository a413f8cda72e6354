import { useState } from "react";
import { ScrollView, View } from "react-native";

import { createStylesHook, RADIUS, SPACING } from "../../theme";
import { estimateColumnWidths } from "./columnWidths";
import { useFontSize } from "./useFontSize";

const CELL_PADDING = 10;

function getColumnStyle(texts, emSize) {
  const { preferredWidth, minWidth } = estimateColumnWidths(texts);
  const convertToCellWidth = (width) => width * emSize + 2 * CELL_PADDING;

  return {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: convertToCellWidth(preferredWidth),
    minWidth: convertToCellWidth(minWidth),
  };
}

/**
 * `rows` are arrays of cell elements, the header first. Columns are sized from their text in
 * `textRows` and the `variant` and `scale` in `textStyle`.
 */
export function DataTable({ rows, textRows, textStyle }) {
  const styles = useStyles();
  const emSize = useFontSize(textStyle);
  const [frameWidth, setFrameWidth] = useState(0);
  const columnStyles = textRows[0].map((_, columnIndex) => {
    const texts = textRows.map((row) => row[columnIndex] ?? "");
    return getColumnStyle(texts, emSize);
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
