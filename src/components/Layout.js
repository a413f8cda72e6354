import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme";

/** A horizontal flex container. `gap` is a key of `SPACING`. */
export function Row({ gap = "sm", align = "center", justify, wrap, grow, style, ...props }) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      style={[styles.row, layout, wrap && styles.wrap, grow && styles.grow, style]}
      {...props}
    />
  );
}

/** A vertical flex container. `gap` is a key of `SPACING`. */
export function Column({ gap, align, grow, style, ...props }) {
  const layout = { gap: SPACING[gap], alignItems: align };
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  grow: { flex: 1 },
});
