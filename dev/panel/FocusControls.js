import { formatDate } from "../../src/i18n/format";
import { queryClient } from "../../src/services/queryClient";
import { useFakeFocusLockStore } from "../adapters/fakeFocusLock";
import { useFakeNotificationsStore } from "../adapters/fakeNotifications";
import { PanelButton, PanelSection, PanelText } from "./PanelParts";

const PERMISSION_STATUSES = ["undetermined", "granted", "denied", "unavailable"];
const LISTED_REMINDER_COUNT = 3;

function setPermissionStatus(permissionStatus) {
  useFakeFocusLockStore.setState({ permissionStatus });
  queryClient.invalidateQueries({ queryKey: ["device"] });
}

export function FocusControls() {
  const { permissionStatus, selectedAppIds, shieldEndsAt } = useFakeFocusLockStore();
  const { reminders, openReminder } = useFakeNotificationsStore();

  return (
    <>
      <PanelSection title="Focus permission">
        {PERMISSION_STATUSES.map((status) => (
          <PanelButton
            key={status}
            label={status}
            isActive={status === permissionStatus}
            onPress={() => setPermissionStatus(status)}
          />
        ))}
        {shieldEndsAt > 0 && <PanelText>Shielded: {selectedAppIds.join(", ")}</PanelText>}
      </PanelSection>
      <PanelSection title={`Scheduled reminders: ${reminders.length}`}>
        {reminders.slice(0, LISTED_REMINDER_COUNT).map(({ date, title, path }, index) => (
          <PanelButton
            key={index}
            label={`${formatDate(date, "dateTime")} ${title}`}
            onPress={() => openReminder(path)}
          />
        ))}
      </PanelSection>
    </>
  );
}
