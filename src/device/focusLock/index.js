import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { createAndroidFocusLock } from "./androidFocusLock";
import { createIosFocusLock } from "./iosFocusLock";

/**
 * @typedef {"unavailable" | "undetermined" | "denied" | "granted"} FocusPermissionStatus
 *
 * @typedef {object} Shield
 * @property {string} sessionId
 * @property {Date} startsAt
 * @property {Date} endsAt The operating system lifts the shield then, even with the app closed.
 * @property {{title: string, message: string, buttonLabel: string}} texts Shown over a blocked app.
 *
 * @typedef {object} FocusLock
 * @property {() => Promise<FocusPermissionStatus>} getPermissionStatus
 * @property {() => Promise<void>} requestPermission
 * @property {() => Promise<void>} openPermissionSettings
 * @property {() => Promise<number>} getSelectionCount
 * @property {import("react").ComponentType<{onClose: () => void}>} AppPicker
 * @property {(shield: Shield) => Promise<void>} startShield
 * @property {(sessionId: string) => Promise<void>} stopShield Also undoes a failed `startShield`.
 */

/** @returns {FocusLock} */
export function createFocusLock() {
  if (Platform.OS === "ios") {
    return createIosFocusLock(Number.parseInt(Platform.Version, 10));
  }
  return createAndroidFocusLock(requireNativeModule("FocusLock"), Platform.Version);
}
