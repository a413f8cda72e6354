import { useWindowDimensions } from "react-native";

import { useTheme } from "../../theme";

/** Five columns cannot grow with the text; the day list serves larger sizes. */
export const GRID_MAX_TEXT_SCALE = 1.2;
export const GRID_LETTER_SPACING = -0.4;
export const GRID_GAP = 4;
export const GRID_HEADER_HEIGHT = 44;

const BASE_ROW_HEIGHT = 66;

export function useGridRowHeight() {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  return Math.ceil(
    BASE_ROW_HEIGHT * Math.min(Math.max(textScale * fontScale, 1), GRID_MAX_TEXT_SCALE),
  );
}
