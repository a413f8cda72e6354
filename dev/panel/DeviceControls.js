import { hoursToMilliseconds, minutesToMilliseconds } from "date-fns";

import { getSchoolDayTime } from "../schoolDayTime";
import { useDevSettingsStore } from "../devSettings.store";
import { PanelButton, PanelSection } from "./PanelParts";

const SWITCH_LABELS = {
  isOffline: "Offline",
  isScreenReaderEnabled: "Screen reader",
  isCameraDenied: "Camera denied",
};

const CLOCK_STEPS_MS = {
  "−1 day": -hoursToMilliseconds(24),
  "−1 hour": -hoursToMilliseconds(1),
  "+10 min": minutesToMilliseconds(10),
  "+1 hour": hoursToMilliseconds(1),
  "+1 day": hoursToMilliseconds(24),
};

const setDevSettings = useDevSettingsStore.setState;

export function DeviceControls() {
  const settings = useDevSettingsStore();

  return (
    <>
      <PanelSection title="Clock">
        <PanelButton
          label="Now"
          isActive={settings.clockOffsetMs === 0}
          onPress={() => setDevSettings({ clockOffsetMs: 0 })}
        />
        <PanelButton
          label="School day 10:05"
          onPress={() => setDevSettings({ clockOffsetMs: getSchoolDayTime("10:05") - Date.now() })}
        />
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => setDevSettings({ clockOffsetMs: settings.clockOffsetMs + stepMs })}
          />
        ))}
      </PanelSection>
      <PanelSection title="Device">
        {Object.entries(SWITCH_LABELS).map(([name, label]) => (
          <PanelButton
            key={name}
            label={label}
            isActive={settings[name]}
            onPress={() => setDevSettings({ [name]: !settings[name] })}
          />
        ))}
      </PanelSection>
    </>
  );
}
