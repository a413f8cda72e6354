import { AppText } from "../AppText";
import { GRID_MAX_TEXT_SCALE } from "./gridMetrics";

export function GridText(props) {
  return (
    <AppText
      variant="micro"
      align="center"
      numberOfLines={1}
      maxScale={GRID_MAX_TEXT_SCALE}
      {...props}
    />
  );
}
