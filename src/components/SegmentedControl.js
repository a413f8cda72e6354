import { View } from "react-native";

import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET } from "../theme";
import { AppText } from "./AppText";
import { playSelectionHaptic } from "./haptics";
import { Touchable } from "./Touchable";

/** A choice among two to four `options` ({value, label}), exposed as radio buttons. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => selectOption(option)}
            style={[
              styles.segment,
              options.length === 4 && styles.oneOfFour,
              isSelected && styles.selected,
            ]}
          >
            <AppText weight="semibold" align="center" color={isSelected ? "text" : "textSecondary"}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStylesHook(({ colors, tones, isLargeText }) => ({
  track: {
    flexDirection: "row",
    flexWrap: isLargeText ? "wrap" : "nowrap",
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: tones.neutral.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET - 2 * TRACK_PADDING,
    justifyContent: "center",
    paddingHorizontal: isLargeText ? SPACING.sm : SPACING.xs,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  // Large text wraps four segments into two even rows.
  oneOfFour: isLargeText ? { minWidth: "45%" } : {},
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
