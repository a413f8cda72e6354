import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

export function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = value !== "" && (
    <IconButton
      isPlain
      icon="close-circle"
      color="textSecondary"
      label={t("clearSearch")}
      onPress={() => onChangeText("")}
    />
  );

  return (
    <TextField
      isLabelHidden
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={clearButton}
      onChangeText={onChangeText}
      {...props}
    />
  );
}
