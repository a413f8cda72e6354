import { StyleSheet, View } from "react-native";

import { useTheme, useTone } from "../../theme";
import { AppText } from "../AppText";

/** A number in a disc that is solid with a `tone` and muted without. */
export function NumberDisc({ number, tone }) {
  const { colors } = useTheme();
  const hue = useTone(tone);

  return (
    <View style={[styles.disc, { backgroundColor: hue?.solid ?? colors.surfaceMuted }]}>
      <AppText
        isTabular
        variant="caption"
        weight="bold"
        color={hue ? "onSolid" : "textSecondary"}
        maxScale={1.3}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: 14,
  },
});
