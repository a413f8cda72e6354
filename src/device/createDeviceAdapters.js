import { camera } from "./camera";
import { clock } from "./clock";
import { createCrashReports } from "./crashReports";
import { dateTimePicker } from "./dateTimePicker";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { createFocusLock } from "./focusLock";
import { images } from "./images";
import { network } from "./network";
import { createNotifications } from "./notifications";
import { photoLibrary } from "./photoLibrary";
import { printer } from "./printer";
import { createPushService } from "./push";
import { screenReader } from "./screenReader";
import { shareSheet } from "./shareSheet";
import { tokenStorage } from "./tokenStorage";

export function createDeviceAdapters() {
  return {
    camera,
    clock,
    crashReports: createCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
    dateTimePicker,
    documentPicker,
    files,
    focusLock: createFocusLock(),
    images,
    network,
    notifications: createNotifications(),
    photoLibrary,
    printer,
    push: createPushService(),
    screenReader,
    shareSheet,
    tokenStorage,
  };
}
