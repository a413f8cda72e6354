import { Pressable, StyleSheet, Text, View } from "react-native";

export function PanelSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelButton({ label, isActive, onPress }) {
  return (
    <Pressable
      role="button"
      aria-pressed={isActive}
      onPress={onPress}
      style={[styles.button, isActive && styles.active]}
    >
      <PanelText>{label}</PanelText>
    </Pressable>
  );
}

export function PanelText({ children }) {
  return <Text style={styles.text}>{children}</Text>;
}

const styles = StyleSheet.create({
  section: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  title: { width: "100%", fontSize: 12, color: "#CBD5E1" },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: "#475569",
  },
  active: { backgroundColor: "#2563EB" },
  text: { fontSize: 13, color: "#FFFFFF" },
});
