import { StyleSheet } from "react-native";

import { AppText } from "../AppText";
import { GRID_LETTER_SPACING, GRID_MAX_TEXT_SCALE } from "./gridMetrics";

export function GridText({ style, ...props }) {
  return (
    <AppText
      variant="micro"
      align="center"
      numberOfLines={1}
      maxScale={GRID_MAX_TEXT_SCALE}
      style={[styles.text, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: GRID_LETTER_SPACING },
});
