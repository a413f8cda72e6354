import DateTimePicker from "@react-native-community/datetimepicker";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useTheme } from "../theme";

/** While mounted, shows a dialog on Android and an inline picker on iOS. */
function Picker({ mode, value, label, minimumDate, maximumDate, onChange, onClose }) {
  const { i18n } = useTranslation();
  const { isDark } = useTheme();
  const isDialog = Platform.OS === "android";
  const inlineDisplay = mode === "date" ? "inline" : "spinner";

  function handleValueChange(event, date) {
    if (isDialog) onClose();
    onChange(date);
  }

  return (
    <DateTimePicker
      is24Hour
      accessibilityLabel={label}
      mode={mode}
      display={isDialog ? "default" : inlineDisplay}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={i18n.language}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}

export const dateTimePicker = { Picker };
