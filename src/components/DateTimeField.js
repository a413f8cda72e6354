import { useState } from "react";
import { Keyboard } from "react-native";

import { useAdapters } from "../device/AdapterContext";
import { formatDate } from "../i18n/format";
import { createStylesHook, RADIUS, SPACING } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { FieldLabel, FieldMessage } from "./TextField";
import { Touchable } from "./Touchable";

/**
 * Edits the date or the time of day (`mode` "date" or "time") of the Date `value`, keeping the
 * other part. Give it the full width: on iOS the picker opens below it.
 */
export function DateTimeField({ label, mode, value, error, hint, style, ...pickerProps }) {
  const styles = useStyles();
  const { Picker } = useAdapters().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const valueText = formatDate(value, mode === "date" ? "monthDayWeekday" : "time");

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column style={[styles.field, style]}>
      <FieldLabel>{label}</FieldLabel>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.box, isOpen && styles.open, error && styles.invalid]}
      >
        <Icon name={mode === "date" ? "calendar-outline" : "time-outline"} color="textSecondary" />
        <AppText isTabular variant="label" weight="regular">
          {valueText}
        </AppText>
      </Touchable>
      {isOpen && (
        <Picker
          label={label}
          mode={mode}
          value={value}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  open: { borderColor: tones.brand.accent },
  invalid: { borderColor: tones.danger.accent },
}));
