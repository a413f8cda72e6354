import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useTheme } from "../theme";

// The library's component would reopen the dialog, and reset its selection, on every render.
function AndroidDialogPicker({ mode, value, minimumDate, maximumDate, onChange, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onDismiss: onClose,
      onValueChange(event, date) {
        onClose();
        onChange(date);
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosInlinePicker({ mode, value, label, minimumDate, maximumDate, onChange }) {
  const { i18n } = useTranslation();
  const { isDark } = useTheme();

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={i18n.language}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

/** `Picker` is open while it is mounted. */
export const dateTimePicker = {
  Picker: Platform.OS === "android" ? AndroidDialogPicker : IosInlinePicker,
};
