import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ALLERGEN_CODES } from "../../domain/allergyMatch";
import { createStylesHook, RADIUS, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { playSelectionHaptic } from "../haptics";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

function AllergenOption({ code, isSelected, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation("meals");
  const name = t(`allergens.${code}`);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${code} ${name}`}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.code, isSelected && styles.selectedCode]}>
        <AppText variant="caption" weight="bold" color={isSelected ? "onSolid" : "textSecondary"}>
          {code}
        </AppText>
      </View>
      <AppText weight="semibold" color={isSelected ? "danger" : "text"} style={styles.name}>
        {name}
      </AppText>
      {isSelected && <Icon name="checkmark" size={18} color="danger" />}
    </Touchable>
  );
}

/** A controlled choice among the 19 allergens. `onChange` receives the codes in ascending order. */
export function AllergenPicker({ codes, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation("meals");

  function toggleCode(toggledCode) {
    playSelectionHaptic();
    onChange(
      ALLERGEN_CODES.filter((code) =>
        code === toggledCode ? !codes.includes(code) : codes.includes(code),
      ),
    );
  }

  return (
    <View role="group" aria-label={t("allergies.title")} style={styles.grid}>
      {ALLERGEN_CODES.map((code) => (
        <View key={code} style={styles.gridItem}>
          <AllergenOption
            code={code}
            isSelected={codes.includes(code)}
            onPress={() => toggleCode(code)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones, isLargeText }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  gridItem: { width: isLargeText ? "100%" : "50%", padding: SPACING.xs },
  option: {
    flexGrow: 1,
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: tones.danger.accent, backgroundColor: tones.danger.tint },
  code: {
    minWidth: isLargeText ? 44 : 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceMuted,
  },
  selectedCode: { backgroundColor: tones.danger.solid },
  name: { flex: 1 },
}));
