import { documentPicker } from "../../src/device/documentPicker";
import { photoLibrary } from "../../src/device/photoLibrary";
import { fakeCamera } from "./fakeCamera";
import { fakeClock } from "./fakeClock";
import { fakeDateTimePicker } from "./fakeDateTimePicker";
import { fakeFiles } from "./fakeFiles";
import { fakeFocusLock } from "./fakeFocusLock";
import { fakeImages } from "./fakeImages";
import { createFakeNetwork } from "./fakeNetwork";
import { fakeNotifications } from "./fakeNotifications";
import { fakePrinter } from "./fakePrinter";
import { fakePush } from "./fakePush";
import { fakeScreenReader } from "./fakeScreenReader";
import { fakeShareSheet } from "./fakeShareSheet";
import { fakeTokenStorage } from "./fakeTokenStorage";

/** The adapters of the browser preview. The two pickers work in a browser as they are. */
export function createDevAdapters() {
  return {
    camera: fakeCamera,
    clock: fakeClock,
    crashReports: { reportError: console.error },
    dateTimePicker: fakeDateTimePicker,
    documentPicker,
    files: fakeFiles,
    focusLock: fakeFocusLock,
    images: fakeImages,
    network: createFakeNetwork(),
    notifications: fakeNotifications,
    photoLibrary,
    printer: fakePrinter,
    push: fakePush,
    screenReader: fakeScreenReader,
    shareSheet: fakeShareSheet,
    tokenStorage: fakeTokenStorage,
  };
}
