import { ScrollView } from "react-native";

import { createStylesHook, GUTTER, RADIUS, SPACING, TOUCH_TARGET, useTone } from "../theme";
import { AppText } from "./AppText";
import { playSelectionHaptic } from "./haptics";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Touchable } from "./Touchable";

/** `role` is "checkbox", "radio", or "button" for a chip without a selected state. */
export function Chip({
  label,
  icon,
  tone = "brand",
  role = "checkbox",
  isSelected = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const hue = useTone(tone);
  const iconName = isSelected ? "checkmark" : icon;
  const color = isSelected ? hue.text : "textSecondary";

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={handlePress}
      style={[
        styles.chip,
        isSelected && { backgroundColor: hue.tint, borderColor: hue.accent },
        style,
      ]}
      {...props}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <AppText weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A single choice among `options` ({value, label}). It wraps unless `isScrollable`. */
export function ChipGroup({ label, options, value, onChange, tone, isScrollable = false }) {
  const group = (
    <Row role="radiogroup" aria-label={label} wrap={!isScrollable}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          tone={tone}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );

  return isScrollable ? <ChipScroller>{group}</ChipScroller> : group;
}

/** Scrolls one row of chips horizontally, across the screen's gutters. */
export function ChipScroller({ children }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollContent: { paddingHorizontal: GUTTER },
}));
