import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { IconSquare } from "../IconSquare";
import { Column, Row } from "../Layout";
import { Screen } from "../Screen";

/** The frame of the sign-in and password forms: an introduction, the refusal and one action. */
export function AuthFormScreen({
  icon,
  tone = "brand",
  heading,
  message,
  error,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
  ...screenProps
}) {
  const { t } = useTranslation("auth");
  const isOnline = useIsOnline();
  const { isLargeText } = useTheme();

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button tone={tone} label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
      }
      {...screenProps}
    >
      <Row gap="md" align="flex-start" style={styles.introduction}>
        {!isLargeText && <IconSquare icon={icon} tone={tone} size={52} />}
        <Column grow>
          <AppText role="heading" aria-level={2} variant="title">
            {heading}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </Column>
      </Row>
      {!isOnline && !error && (
        <Banner icon="cloud-offline" tone="neutral" message={t("needsConnection")} />
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  introduction: { marginVertical: SPACING.sm },
});
