import Ionicons from "@expo/vector-icons/Ionicons";

import { useColor, useTheme } from "../theme";

const MAX_INLINE_SIZE = 20;
const LARGE_TEXT_SIZE_RATIO = 1.35;

/**
 * Icons are hidden from screen readers; the adjacent text or the control's name has the meaning.
 * An icon of up to 20 pt stands beside text and grows with large text, unless `isFixedSize`.
 */
export function Icon({ name, size = 20, color = "text", isFixedSize = false, style }) {
  const isEnlarged = useTheme().isLargeText && size <= MAX_INLINE_SIZE && !isFixedSize;
  const drawnSize = isEnlarged ? Math.round(size * LARGE_TEXT_SIZE_RATIO) : size;

  return (
    <Ionicons aria-hidden name={name} size={drawnSize} color={useColor(color)} style={style} />
  );
}
