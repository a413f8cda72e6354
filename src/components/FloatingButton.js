import { createStylesHook, GUTTER, RADIUS, useTheme } from "../theme";
import { Button } from "./Button";

/** The main action of a tab. Pass it as `floatingButton` to Screen, which keeps content clear. */
export function FloatingButton({ icon = "add", ...props }) {
  const styles = useStyles();
  // A label in large text would cover much of the list.
  const { isLargeText } = useTheme();
  return <Button icon={icon} isIconOnly={isLargeText} style={styles.button} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    alignSelf: "flex-end",
    margin: GUTTER,
    paddingHorizontal: 20,
    borderRadius: RADIUS.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
