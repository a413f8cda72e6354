import { ActivityIndicator, StyleSheet } from "react-native";

import { RADIUS, SPACING, TOUCH_TARGET, useTheme, useTone } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

function getVariantColors(variant, hue, colors) {
  return {
    solid: { ground: hue.solid, border: hue.solid, content: colors.onSolid },
    tinted: { ground: hue.fill, border: "transparent", content: hue.text },
    outline: { ground: colors.surface, border: colors.outline, content: hue.accent },
    plain: { ground: "transparent", border: "transparent", content: hue.accent },
  }[variant];
}

/** `variant` is "solid", "tinted", "outline" or "plain". `grow` is its flex share in a row. */
export function Button({
  label,
  icon,
  variant = "solid",
  tone = "brand",
  isCompact = false,
  isIconOnly = false,
  isLoading = false,
  grow,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { ground, border, content } = getVariantColors(variant, useTone(tone), colors);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === "plain" && styles.plain,
        { backgroundColor: ground, borderColor: border, flexGrow: Number(grow ?? 0) },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={content} size="small" />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 18} color={content} />}
      {!isIconOnly && (
        <AppText
          variant={isCompact ? "body" : "label"}
          weight="semibold"
          color={content}
          align="center"
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  plain: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.xs },
});
