import { subMinutes } from "date-fns/subMinutes";
import { Linking, StyleSheet } from "react-native";
import * as DeviceActivity from "react-native-device-activity";

// The extension that lifts the shield while the app is closed is built for iOS 18.
const MIN_IOS_VERSION = 18;

// Apple refuses an interval shorter than 15 minutes, and the shortest focus session is 10.
const BACKDATE_MINUTES = 16;

// The picker stores its selection 100 ms after it changes, which can follow onDismissRequest.
const SELECTION_SAVE_DELAY_MS = 300;

const SELECTION = { activitySelectionId: "focusApps" };

const PERMISSION_STATUSES = {
  [DeviceActivity.AuthorizationStatus.notDetermined]: "undetermined",
  [DeviceActivity.AuthorizationStatus.denied]: "denied",
  [DeviceActivity.AuthorizationStatus.approved]: "granted",
};

function getActivityName(sessionId) {
  return `focus-${sessionId}`;
}

// With the full date, an interval that crosses midnight ends on the following day.
function getDateComponents(date) {
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
  };
}

function SystemAppPicker({ onClose }) {
  return (
    <DeviceActivity.DeviceActivitySelectionSheetViewPersisted
      familyActivitySelectionId={SELECTION.activitySelectionId}
      includeEntireCategory
      onDismissRequest={() => setTimeout(onClose, SELECTION_SAVE_DELAY_MS)}
      style={styles.pickerAnchor}
    />
  );
}

async function getSelectionCount() {
  const { applicationCount, categoryCount, webdomainCount } =
    DeviceActivity.activitySelectionMetadata(SELECTION);
  return applicationCount || categoryCount || webdomainCount;
}

async function startShield({ sessionId, startsAt, endsAt, texts }) {
  const activityName = getActivityName(sessionId);
  const schedule = {
    intervalStart: getDateComponents(subMinutes(startsAt, BACKDATE_MINUTES)),
    intervalEnd: getDateComponents(endsAt),
    repeats: false,
  };
  DeviceActivity.updateShield(
    { title: texts.title, subtitle: texts.message, primaryButtonLabel: texts.buttonLabel },
    { primary: { behavior: "close" } },
  );
  // The unblock is registered before the block, so no failure leaves an app blocked indefinitely.
  DeviceActivity.configureActions({
    activityName,
    callbackName: "intervalDidEnd",
    actions: [{ type: "resetBlocks" }],
  });
  await DeviceActivity.startMonitoring(activityName, schedule, []);
  DeviceActivity.blockSelection(SELECTION);
  // blockSelection logs its errors instead of throwing them.
  if (!DeviceActivity.isShieldActive()) {
    throw new Error(`blockSelection did not activate the shield for activityName=${activityName}`);
  }
}

async function stopShield(sessionId) {
  const activityName = getActivityName(sessionId);
  DeviceActivity.resetBlocks();
  // stopMonitoring triggers intervalDidEnd, whose action would lift the next session's shield.
  DeviceActivity.cleanUpAfterActivity(activityName);
  DeviceActivity.stopMonitoring([activityName]);
}

/**
 * The focus lock over Apple's Screen Time API.
 * @returns {import("./index").FocusLock}
 */
export function createIosFocusLock(iosVersion) {
  return {
    async getPermissionStatus() {
      if (iosVersion < MIN_IOS_VERSION || !DeviceActivity.isAvailable()) {
        return "unavailable";
      }
      // The status reads notDetermined for a moment after launch, even when it is approved.
      const status = await DeviceActivity.pollAuthorizationStatus({ maxAttempts: 2 });
      return PERMISSION_STATUSES[status];
    },
    requestPermission: () => DeviceActivity.requestAuthorization("individual"),
    openPermissionSettings: () => Linking.openSettings(),
    getSelectionCount,
    AppPicker: SystemAppPicker,
    startShield,
    stopShield,
  };
}

const styles = StyleSheet.create({
  pickerAnchor: { position: "absolute", width: 1, height: 1 },
});
