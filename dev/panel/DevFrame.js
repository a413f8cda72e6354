import { useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";

import { useDevSettingsStore } from "../devSettings.store";
import { DeviceControls } from "./DeviceControls";
import { FocusControls } from "./FocusControls";
import { LoginControls } from "./LoginControls";
import { PushControls } from "./PushControls";

/** Puts the app in a phone-wide column with the dev panel above it, so that it covers nothing. */
export function DevFrame({ children }) {
  const isPanelHidden = useDevSettingsStore((settings) => settings.isPanelHidden);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.backdrop}>
      <View style={styles.phone}>
        {!isPanelHidden && (
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Text style={styles.toggle}>{isExpanded ? "▾" : "▸"} Dev panel</Text>
          </Pressable>
        )}
        {isExpanded && (
          <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
            <LoginControls onSignedIn={() => setIsExpanded(false)} />
            <DeviceControls />
            <FocusControls />
            <PushControls />
          </ScrollView>
        )}
        <View style={styles.app}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", backgroundColor: "#1E293B" },
  phone: { flex: 1, width: "100%", maxWidth: 480 },
  toggle: { paddingHorizontal: 12, paddingVertical: 4, fontSize: 12, color: "#E2E8F0" },
  panel: { flexGrow: 0, maxHeight: "45%" },
  panelContent: { gap: 10, padding: 12 },
  app: { flex: 1 },
});
