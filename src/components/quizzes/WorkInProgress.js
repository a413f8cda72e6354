import { ActivityIndicator, StyleSheet } from "react-native";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Column } from "../Layout";

const CHOICE_ROW_OFFSETS = [58, 84, 110];
const SELECTED_ROW_OFFSET = 84;

function QuizIllustration() {
  const { colors, tones } = useTheme();
  const { accent, border, fill, tint } = tones.notes;
  const card = { x: 50, y: 8, width: 124, height: 132, rx: 14, stroke: border, strokeWidth: 1.25 };

  return (
    <Svg aria-hidden width={224} height={164} viewBox="0 0 224 164">
      <Ellipse cx={112} cy={148} rx={92} ry={13} fill={tint} />
      <Rect {...card} fill={tint} transform="rotate(-9 112 170)" />
      <Rect {...card} fill={fill} transform="rotate(9 112 170)" />
      <Rect {...card} fill={colors.surface} />
      <Path d="M67 27h62" stroke={accent} strokeWidth={6} strokeLinecap="round" />
      <Path d="M67 40h88" stroke={fill} strokeWidth={6} strokeLinecap="round" />
      {CHOICE_ROW_OFFSETS.map((y) => {
        const color = y === SELECTED_ROW_OFFSET ? accent : fill;
        return (
          <G key={y} transform={`translate(63 ${y - 3})`}>
            <Rect width={98} height={20} rx={7} fill="none" stroke={color} strokeWidth={1.5} />
            <Circle cx={12} cy={10} r={4.5} fill={color} />
            <Path d="M25 10h52" stroke={color} strokeWidth={4} strokeLinecap="round" />
          </G>
        );
      })}
    </Svg>
  );
}

/** Fills a screen while the server prepares or grades a quiz. */
export function WorkInProgress({ title, message }) {
  const { tones } = useTheme();

  return (
    <Column gap="sm" align="center" style={styles.container}>
      <QuizIllustration />
      <AppText role="heading" aria-level={2} aria-live="polite" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <ActivityIndicator aria-label={title} color={tones.notes.accent} style={styles.spinner} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "center", paddingBottom: SPACING.xxl },
  spinner: { marginTop: SPACING.lg },
});
