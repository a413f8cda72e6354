import { getSchoolDayTime } from "../schoolDayTime";
import { useDevSettingsStore } from "../devSettings.store";
import { PanelButton, PanelSection } from "./PanelParts";

const SWITCH_LABELS = {
  isOffline: "Offline",
  isScreenReaderEnabled: "Screen reader",
  isCameraDenied: "Camera denied",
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
          isActive={settings.clockOffsetMs !== 0}
          onPress={() => setDevSettings({ clockOffsetMs: getSchoolDayTime("10:05") - Date.now() })}
        />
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
