import { View } from "react-native";

import { createStylesHook, RADIUS, SPACING, useTone } from "../theme";
import { Touchable } from "./Touchable";

/** A `tone` tints the card and colours its top edge. With `onPress` the card is a button. */
export function Card({ tone, onPress, style, ...props }) {
  const styles = useStyles();
  const hue = useTone(tone);
  const tintedStyle = hue && {
    backgroundColor: hue.tint,
    borderColor: hue.border,
    borderTopColor: hue.solid,
    borderTopWidth: 3,
  };
  const cardStyle = [styles.card, tintedStyle, style];

  if (onPress) {
    return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  }
  return <View style={cardStyle} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
