import { View } from "react-native";

import { createStylesHook } from "../theme";
import { playSelectionHaptic } from "./haptics";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

/** A ListRow that is a switch, so that the whole row is its touch target. */
export function SwitchRow({ title, subtitle, value, onChange, ...props }) {
  const styles = useStyles();

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={Boolean(value)}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb}>
            {value && (
              <Icon
                isFixedSize
                name="checkmark"
                size={16}
                color={styles.activeTrack.backgroundColor}
              />
            )}
          </View>
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  track: { width: 48, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  activeTrack: { alignItems: "flex-end", backgroundColor: tones.brand.solid },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    backgroundColor: colors.onSolid,
  },
}));
