import { Children, Fragment } from "react";
import { View } from "react-native";

import { createStylesHook, RADIUS } from "../theme";

/** A card of rows with dividers between them. */
export function ListGroup({ children, style, ...props }) {
  const styles = useStyles();

  return (
    <View style={[styles.group, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  group: {
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border, opacity: 0.7 },
}));
