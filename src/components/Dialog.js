import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, ScrollView, View } from "react-native";

import { closeDialog } from "../store/overlay.store";
import { createStylesHook, RADIUS, SPACING } from "../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Row } from "./Layout";

function cancelDialog() {
  closeDialog(false);
  return true;
}

/** The dialog that `confirmAction` opens. */
export function Dialog({ dialog }) {
  const styles = useStyles();
  const { t } = useTranslation();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      const subscription = BackHandler.addEventListener("hardwareBackPress", cancelDialog);
      return () => subscription.remove();
    }
  }, []);

  return (
    <View
      aria-modal
      role="alertdialog"
      aria-label={dialog.title}
      onAccessibilityEscape={cancelDialog}
      style={styles.scrim}
    >
      <View style={styles.dialog}>
        <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.content}>
          <AppText role="heading" aria-level={2} variant="title">
            {dialog.title}
          </AppText>
          {Boolean(dialog.message) && <AppText color="textSecondary">{dialog.message}</AppText>}
        </ScrollView>
        <Row wrap style={styles.actions}>
          <Button
            grow
            variant="tinted"
            tone="neutral"
            label={dialog.cancelLabel ?? t("cancel")}
            onPress={cancelDialog}
          />
          <Button
            grow
            tone={dialog.isDestructive ? "danger" : "brand"}
            label={dialog.confirmLabel}
            onPress={() => closeDialog(true)}
          />
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "90%",
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: 20, paddingBottom: SPACING.sm },
  actions: { padding: 20, paddingTop: SPACING.md },
}));
