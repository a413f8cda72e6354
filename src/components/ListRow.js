import { StyleSheet, View } from "react-native";

import { SPACING, useTheme, useTone } from "../theme";
import { AppText } from "./AppText";
import { playSelectionHaptic } from "./haptics";
import { Icon } from "./Icon";
import { IconSquare } from "./IconSquare";
import { Touchable } from "./Touchable";

/**
 * A row of a ListGroup. With `onPress` it is a button and `trailing` defaults to a chevron.
 * `children` go below the subtitle. With large text, the title takes the width of `icon`.
 */
export function ListRow({
  title,
  titleColor,
  titleLineCount,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
  style,
  ...props
}) {
  const { isLargeText } = useTheme();
  const Container = onPress ? Touchable : View;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const valueText = value != null && (
    <AppText color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );

  return (
    <Container style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
      {icon && !isLargeText ? <IconSquare icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
        {children}
      </View>
      {!isLargeText && valueText}
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const OPTION_ICONS = {
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
};

/** A ListRow whose `role` is "radio" or "checkbox". */
export function OptionRow({ role = "radio", isSelected, tone = "brand", onPress, ...props }) {
  const hue = useTone(tone);
  const iconName = OPTION_ICONS[role][isSelected ? "selected" : "unselected"];

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      tone={tone}
      onPress={handlePress}
      trailing={<Icon name={iconName} size={24} color={isSelected ? hue.accent : "outline"} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: "45%", textAlign: "right" },
});
