import { useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";

import { registerOverlayHost, useOverlayStore } from "../store/overlay.store";
import { Dialog } from "./Dialog";
import { Toast } from "./Toast";

/**
 * Draws the toast and the dialog over `children`. A sheet is a separate native window, so the root
 * and each sheet have a host, and only the topmost draws.
 */
export function OverlayHost({ children }) {
  const hostId = useId();
  const { toast, dialog, hostIds } = useOverlayStore();
  const isTopmost = hostIds.at(-1) === hostId;
  const isDialogVisible = isTopmost && dialog !== null;

  useEffect(() => registerOverlayHost(hostId), [hostId]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isDialogVisible} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isDialogVisible && <Dialog dialog={dialog} />}
      {isTopmost && toast && <Toast toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
