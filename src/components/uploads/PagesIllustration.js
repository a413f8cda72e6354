import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, G, Path, Rect } from "react-native-svg";

import { useTheme } from "../../theme";
import { IconSquare } from "../IconSquare";

function Page({ transform }) {
  const { colors, tones } = useTheme();

  return (
    <G transform={transform}>
      <Rect
        x={-52}
        y={-69}
        width={104}
        height={138}
        rx={12}
        fill={colors.surface}
        stroke={tones.notes.border}
        strokeWidth={1.25}
      />
      <Rect x={-39} y={-54} width={44} height={6} rx={3} fill={tones.notes.accent} />
      <Path
        d="M-36-36h72M-36-21h64M-36-6h72M-36 9h52M-36 24h68M-36 39h40"
        stroke={tones.notes.fill}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A fan of three pages. `icon` and `tone` add a status mark at its corner. */
export function PagesIllustration({ icon, tone }) {
  const { tones } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={224} height={168} viewBox="0 0 224 168">
        <Ellipse cx={112} cy={152} rx={96} ry={14} fill={tones.notes.tint} />
        <Page transform="translate(66 86) rotate(-9)" />
        <Page transform="translate(158 86) rotate(9)" />
        <Page transform="translate(112 74)" />
      </Svg>
      {icon && (
        <View style={styles.mark}>
          <IconSquare icon={icon} tone={tone} size={48} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center" },
  mark: { position: "absolute", right: 38, bottom: 8 },
});
