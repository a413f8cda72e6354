import { camera } from "./camera";
import { clock } from "./clock";
import { dateTimePicker } from "./dateTimePicker";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { images } from "./images";
import { network } from "./network";
import { photoLibrary } from "./photoLibrary";
import { printer } from "./printer";
import { screenReader } from "./screenReader";
import { shareSheet } from "./shareSheet";
import { tokenStorage } from "./tokenStorage";

export function createDeviceAdapters() {
  return {
    camera,
    clock,
    dateTimePicker,
    documentPicker,
    files,
    images,
    network,
    photoLibrary,
    printer,
    screenReader,
    shareSheet,
    tokenStorage,
  };
}
