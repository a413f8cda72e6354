import { emitScriptedNotice } from "../adapters/fakePush";
import { PanelButton, PanelSection } from "./PanelParts";

export function PushControls() {
  return (
    <PanelSection title="Push">
      <PanelButton label="Send a scripted notice" onPress={emitScriptedNotice} />
    </PanelSection>
  );
}
