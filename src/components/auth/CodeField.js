import { useTranslation } from "react-i18next";
import { OtpInput } from "react-native-otp-entry";

import { useIsScreenReaderEnabled } from "../../hooks/useIsScreenReaderEnabled";
import { createStylesHook, FONT_FAMILIES, RADIUS, SPACING, useTheme } from "../../theme";
import { Column } from "../Layout";
import { FieldLabel, FieldMessage, TextField } from "../TextField";

export const CODE_LENGTH = 6;

/** The input of the emailed code. The digit boxes hold their own text, set through `digitBoxesRef`. */
export function CodeField({ digitBoxesRef, code, error, onChange, onFilled }) {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const { tones, isMotionReduced } = useTheme();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  // The digit boxes cannot be named, and their input is invisible to TalkBack.
  if (isScreenReaderEnabled) {
    return (
      <TextField
        label={t("code.label")}
        hint={t("code.hint")}
        error={error}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={CODE_LENGTH}
        onChangeText={onChange}
      />
    );
  }
  return (
    <Column gap="sm">
      <FieldLabel>{t("code.label")}</FieldLabel>
      <OtpInput
        ref={digitBoxesRef}
        type="numeric"
        numberOfDigits={CODE_LENGTH}
        focusColor={tones.brand.accent}
        hideStick={isMotionReduced}
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{ "aria-label": t("code.label") }}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        theme={styles}
      />
      <FieldMessage error={error} hint={t("code.hint")} />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  containerStyle: { gap: SPACING.sm },
  pinCodeContainerStyle: {
    flex: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedPinCodeContainerStyle: {
    borderColor: tones.brand.accent,
    boxShadow: `0 0 0 3px ${tones.brand.fill}`,
  },
  pinCodeTextStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, color: colors.text },
}));
