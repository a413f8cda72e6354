import "@expo/metro-runtime";

import { registerApp } from "../src/registerApp";
import { createDevAdapters } from "./adapters/createDevAdapters";
import { exposeTestControls } from "./testControls";
import { DevFrame } from "./panel/DevFrame";

const adapters = createDevAdapters();
exposeTestControls(adapters);
registerApp(adapters, DevFrame);
