import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a Pressable with a role and pressed and disabled appearances. */
export function Touchable({ role = "button", disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
