import { useAdapters } from "../../device/AdapterContext";
import { useDeviceQuery } from "../useDeviceQuery";

/** The query of `{permissionStatus, selectionCount}`. */
export function useFocusLock() {
  const { focusLock } = useAdapters();

  return useDeviceQuery("focusLock", async () => {
    const permissionStatus = await focusLock.getPermissionStatus();
    const selectionCount = permissionStatus === "granted" ? await focusLock.getSelectionCount() : 0;
    return { permissionStatus, selectionCount };
  });
}
