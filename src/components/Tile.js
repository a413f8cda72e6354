import { View } from "react-native";

import { createStylesHook, SPACING, useTone } from "../theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { IconSquare } from "./IconSquare";

/** A figure with its label. Place two or three in a TileRow. */
export function Tile({ icon, tone = "brand", value, label, onPress }) {
  const styles = useStyles();
  const hue = useTone(tone);

  return (
    <Card tone={tone} onPress={onPress} style={styles.tile}>
      <IconSquare icon={icon} tone={tone} size={32} />
      <View style={styles.text}>
        <AppText variant="title" color={hue.text}>
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function TileRow({ children }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? "column" : "row", gap: 10 },
  tile: isLargeText
    ? { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md }
    : { flex: 1, padding: SPACING.md },
  text: { flexShrink: 1 },
}));
