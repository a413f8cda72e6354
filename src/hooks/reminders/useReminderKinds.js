import { useAdapters } from "../../device/AdapterContext";
import { getUserValue, setUserValue, useUserValue } from "../../store/userValues.store";
import { useDeviceQuery } from "../useDeviceQuery";

const ENABLED_KINDS_KEY = "reminders.enabledKinds";

/** The reminder switches and the notification permission, which turning a switch on requests. */
export function useReminderKinds() {
  const { notifications } = useAdapters();
  const enabledKinds = useUserValue(ENABLED_KINDS_KEY) ?? [];
  const permissionQuery = useDeviceQuery("notificationPermission", () =>
    notifications.hasPermission(),
  );

  async function setKindEnabled(kind, isEnabled) {
    if (isEnabled) {
      await notifications.requestPermission();
      await permissionQuery.refetch();
    }
    const otherKinds = (getUserValue(ENABLED_KINDS_KEY) ?? []).filter((other) => other !== kind);
    await setUserValue(ENABLED_KINDS_KEY, isEnabled ? [...otherKinds, kind] : otherKinds);
  }

  return { enabledKinds, hasPermission: permissionQuery.data, setKindEnabled };
}
