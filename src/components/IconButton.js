import { createStylesHook, RADIUS, TOUCH_TARGET } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function IconButton({ icon, label, color = "text", isPlain = false, style, ...props }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && styles.filled, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  filled: { backgroundColor: colors.surfaceMuted },
}));
