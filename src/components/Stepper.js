import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { playSelectionHaptic } from "./haptics";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";

/** Changes a number by `step` within `min` and `max`. `valueText` is the value with its unit. */
export function Stepper({ label, value, valueText = String(value), min, max, step = 1, onChange }) {
  const { t } = useTranslation();

  function changeValue(difference) {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  return (
    <Row>
      <IconButton
        icon="remove"
        label={t("decrease", { label })}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <AppText aria-live="polite" variant="heading" align="center" isTabular style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        label={t("increase", { label })}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 56 },
});
