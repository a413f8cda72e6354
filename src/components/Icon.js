import Ionicons from "@expo/vector-icons/Ionicons";

import { useColor } from "../theme";

/** Icons are hidden from screen readers; the adjacent text or the control's name has the meaning. */
export function Icon({ name, size = 20, color = "text", style }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColor(color)} style={style} />;
}
