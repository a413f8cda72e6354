import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hideToast } from "../store/overlay.store";
import { createStylesHook, GUTTER, RADIUS, SPACING } from "../theme";
import { AppText } from "./AppText";
import { playResultHaptic } from "./haptics";
import { Icon } from "./Icon";

const TOAST_KINDS = {
  success: { icon: "checkmark-circle", durationMs: 2500 },
  info: { icon: "information-circle", durationMs: 4000 },
  error: { icon: "alert-circle", durationMs: 6000 },
};

// The toast sits below the header, where neither the keyboard nor a footer can cover it.
const HEADER_CLEARANCE = 72;

export function Toast({ toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.kind !== "info") {
      playResultHaptic(toast.kind === "success");
    }
    const timer = setTimeout(hideToast, TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}>
      <View style={[styles.toast, toast.kind === "error" && styles.error]}>
        <Icon name={TOAST_KINDS[toast.kind].icon} color="onSolid" />
        <AppText weight="semibold" color="onSolid">
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  container: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  error: { backgroundColor: tones.danger.solid },
}));
