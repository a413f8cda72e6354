import { create } from "zustand";

/** The current toast and dialog. `hostIds` is the stack of mounted OverlayHost components. */
export const useOverlayStore = create(() => ({ toast: null, dialog: null, hostIds: [] }));

/** Shows the result of an action. `kind` is "success", "error" or "info". */
export function showToast(message, kind = "success") {
  useOverlayStore.setState({ toast: { message, kind } });
}

export function hideToast() {
  useOverlayStore.setState({ toast: null });
}

/**
 * Opens a dialog and resolves to true when the user confirms.
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean}} options
 */
export function confirmAction(options) {
  closeDialog(false);
  return new Promise((resolve) => useOverlayStore.setState({ dialog: { ...options, resolve } }));
}

export function closeDialog(isConfirmed) {
  const { dialog } = useOverlayStore.getState();
  useOverlayStore.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
}

/** Puts `hostId` on top of the host stack and returns the function that removes it. */
export function registerOverlayHost(hostId) {
  useOverlayStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useOverlayStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
