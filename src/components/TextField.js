import { useState } from "react";
import { TextInput, useWindowDimensions, View } from "react-native";

import { createStylesHook, getTextMetrics, RADIUS, SPACING, useTheme } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";

// iOS follows the caret only within the input, so the whole input must fit above the keyboard.
const MULTILINE_MAX_WINDOW_FRACTION = 0.35;

/** A labelled input with its `error` or `hint` below. `isLabelHidden` keeps the accessible name. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const styles = useStyles();
  const { colors, textScale, isDark } = useTheme();
  const maxHeight = useWindowDimensions().height * MULTILINE_MAX_WINDOW_FRACTION;
  const [isFocused, setIsFocused] = useState(false);
  const metrics = getTextMetrics("label", textScale, { weight: "regular" });
  const { fontFamily, fontSize } = metrics.style;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={metrics.maxFontSizeMultiplier}
          placeholderTextColor={colors.placeholder}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            { fontFamily, fontSize },
            props.multiline && [styles.multiline, { maxHeight }],
            inputStyle,
          ]}
          {...props}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function FieldLabel({ children }) {
  return (
    <AppText variant="caption" weight="semibold" color="textSecondary">
      {children}
    </AppText>
  );
}

export function FieldMessage({ error, hint }) {
  if (error) {
    return (
      <Row gap="xs">
        <Icon name="alert-circle" size={15} color="danger" />
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      </Row>
    );
  }
  if (!hint) {
    return null;
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {hint}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: tones.brand.accent, boxShadow: `0 0 0 3px ${tones.brand.fill}` },
  invalid: { borderColor: tones.danger.accent },
  icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    color: colors.text,
  },
  multiline: { minHeight: 120, textAlignVertical: "top" },
}));
