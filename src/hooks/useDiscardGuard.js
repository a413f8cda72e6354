import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { i18n } from "../i18n";
import { confirmAction } from "../store/overlay.store";

export function confirmDiscard() {
  return confirmAction({
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    confirmLabel: i18n.t("discard.confirm"),
    cancelLabel: i18n.t("discard.cancel"),
    isDestructive: true,
  });
}

/**
 * Asks before leaving the screen while `isDirty`, by button, gesture or Android back.
 * Returns `allowLeave`, to call after a successful save and before navigating away.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty && isFocused, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeave() {
    isLeaveAllowedRef.current = true;
  };
}
