import { StyleSheet, View } from "react-native";

import { useTone } from "../theme";
import { Icon } from "./Icon";

export function IconSquare({ icon, tone = "brand", size = 36, isTinted = false }) {
  const hue = useTone(tone);
  const backgroundColor = isTinted ? hue.fill : hue.solid;

  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon
        isFixedSize
        name={icon}
        size={Math.round(size * 0.53)}
        color={isTinted ? hue.accent : "onSolid"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center" },
});
