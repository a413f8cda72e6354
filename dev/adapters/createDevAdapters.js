import { documentPicker } from "../../src/device/documentPicker";
import { photoLibrary } from "../../src/device/photoLibrary";
import { fakeCamera } from "./fakeCamera";
import { fakeClock } from "./fakeClock";
import { fakeDateTimePicker } from "./fakeDateTimePicker";
import { fakeFiles } from "./fakeFiles";
import { fakeImages } from "./fakeImages";
import { createFakeNetwork } from "./fakeNetwork";
import { fakePrinter } from "./fakePrinter";
import { fakeScreenReader } from "./fakeScreenReader";
import { fakeShareSheet } from "./fakeShareSheet";
import { fakeTokenStorage } from "./fakeTokenStorage";

/** The adapters of the browser preview. The two pickers work in a browser as they are. */
export function createDevAdapters() {
  return {
    camera: fakeCamera,
    clock: fakeClock,
    dateTimePicker: fakeDateTimePicker,
    documentPicker,
    files: fakeFiles,
    images: fakeImages,
    network: createFakeNetwork(),
    photoLibrary,
    printer: fakePrinter,
    screenReader: fakeScreenReader,
    shareSheet: fakeShareSheet,
    tokenStorage: fakeTokenStorage,
  };
}
