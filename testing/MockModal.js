import { createElement, useEffect, useEffectEvent, useRef } from "react";
import { Platform } from "react-native";

/** Unlike the preset's mock, this calls `onDismiss` on iOS once `visible` becomes false. */
export function MockModal({ visible = true, onDismiss, ...props }) {
  const wasVisibleRef = useRef(visible);
  const notifyDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === "ios") notifyDismissal();
    wasVisibleRef.current = visible;
  }, [visible]);

  return visible ? createElement("Modal", props) : null;
}
