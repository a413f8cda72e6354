import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../FormTextField";
import { IconButton } from "../IconButton";

export function PasswordField({ label, ...props }) {
  const { t } = useTranslation("auth");
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      label={label}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          isPlain
          color="textSecondary"
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "password.hide" : "password.show", { label })}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
