import { createDeviceAdapters } from "./src/device/createDeviceAdapters";
import { registerApp } from "./src/registerApp";

registerApp(createDeviceAdapters());
