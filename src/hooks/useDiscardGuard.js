import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { i18n } from "../i18n";
import { confirmAction } from "../store/overlay.store";

export function confirmDiscard(dialogTexts) {
  return confirmAction({
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    confirmLabel: i18n.t("discard.confirm"),
    cancelLabel: i18n.t("discard.cancel"),
    isDestructive: true,
    ...dialogTexts,
  });
}

/**
 * Asks before leaving the screen while `isDirty`, by button, gesture or Android back.
 * `dialogTexts` replaces the default texts of `confirmAction`.
 * Returns `allowLeave`, to call after a successful save and before navigating away.
 */
export function useDiscardGuard(isDirty, dialogTexts) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty && isFocused, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard(dialogTexts))) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeave() {
    isLeaveAllowedRef.current = true;
  };
}
