import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Modal, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { confirmDiscard } from "../hooks/useDiscardGuard";
import { closeDialog, useOverlayStore } from "../store/overlay.store";
import { createStylesHook, GUTTER, RADIUS, SPACING, useTheme } from "../theme";
import { AppText } from "./AppText";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { OverlayHost } from "./OverlayHost";

const SLIDE_DISTANCE = 80;

function SlidingPanel({ style, children }) {
  const { isMotionReduced } = useTheme();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [offset]);

  return (
    <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>
      {children}
    </Animated.View>
  );
}

function SheetContent({ title, subtitle, footer, onRequestClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onRequestClose}
      style={styles.scrim}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onRequestClose}
        style={StyleSheet.absoluteFill}
      />
      <SlidingPanel
        style={[styles.panel, { marginTop: insets.top + SPACING.xl, paddingBottom: insets.bottom }]}
      >
        <Row align="flex-start" style={styles.header}>
          <Column grow style={styles.titles}>
            <AppText role="heading" aria-level={2} variant="title" maxScale={1.4}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textSecondary" maxScale={1.4}>
                {subtitle}
              </AppText>
            )}
          </Column>
          <IconButton icon="close" label={t("close")} onPress={onRequestClose} />
        </Row>
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </SlidingPanel>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet for a short edit. While `isDirty`, closing it asks before discarding.
 * `onDismiss` is that of React Native's Modal, which Android does not call.
 */
export function Sheet({ visible = true, title, isDirty = false, onClose, onDismiss, ...props }) {
  async function requestClose() {
    if (useOverlayStore.getState().dialog) {
      closeDialog(false);
    } else if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      onRequestClose={requestClose}
      onDismiss={onDismiss}
    >
      {visible && (
        <OverlayHost>
          <SheetContent title={title} onRequestClose={requestClose} {...props} />
        </OverlayHost>
      )}
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { padding: GUTTER, paddingBottom: SPACING.sm },
  titles: { alignSelf: "center" },
  content: { gap: SPACING.md, padding: GUTTER, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, padding: GUTTER, paddingTop: SPACING.md },
}));
