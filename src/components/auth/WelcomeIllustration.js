import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { useTheme } from "../../theme";
import { createHues } from "../../theme/colors";

// The bright amber of the app icon, in both themes.
const CLAPPER_COLOR = createHues(true).amber.accent;

const BELL_PATH =
  "M512 196c-28 0-50 22-50 50v10c-102 23-172 112-172 220v104c0 34-11 66-32 93l-24 31c-22 29-2 70 35 70h486c37 0 57-41 35-70l-24-31c-21-27-32-59-32-93V476c0-108-70-197-172-220v-10c0-28-22-50-50-50z";

const TIMETABLE_HUES = [
  ["indigo", "teal", "pink"],
  ["amber", "sky", "green"],
  ["violet", "orange", "blue"],
  ["teal", "pink", "amber"],
];

function Paper(props) {
  const { colors, hues } = useTheme();
  return (
    <Rect rx={16} fill={colors.surface} stroke={hues.blue.border} strokeWidth={1.5} {...props} />
  );
}

function TimetableCard() {
  const { hues } = useTheme();

  return (
    <G transform="translate(18 74) rotate(-9)">
      <Paper width={124} height={148} />
      <Rect x={14} y={15} width={46} height={8} rx={4} fill={hues.teal.accent} />
      {TIMETABLE_HUES.flatMap((row, rowIndex) =>
        row.map((hueName, columnIndex) => (
          <Rect
            key={`${rowIndex}-${columnIndex}`}
            x={14 + columnIndex * 33.5}
            y={33 + rowIndex * 26.5}
            width={29}
            height={22}
            rx={6}
            fill={hues[hueName].border}
          />
        )),
      )}
      <Rect x={14} y={59.5} width={29} height={22} rx={6} fill={hues.blue.solid} />
    </G>
  );
}

function NoteCard() {
  const { hues } = useTheme();

  return (
    <G transform="translate(222 48) rotate(9)">
      <Paper width={122} height={152} />
      <Rect x={16} y={17} width={58} height={8} rx={4} fill={hues.indigo.accent} />
      <Path
        d="M19 41h84M19 56h70M19 71h84"
        stroke={hues.indigo.border}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={16} y={87} width={90} height={48} rx={9} fill={hues.amber.fill} />
      <Path
        d="M56 104h38M56 118h24"
        stroke={hues.amber.border}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Sparkle x={37} y={111} size={11} color={hues.amber.accent} />
    </G>
  );
}

function Sparkle({ x, y, size, color }) {
  return (
    <Path
      d="M0-1Q.15-.15 1 0Q.15.15 0 1Q-.15.15-1 0Q-.15-.15 0-1z"
      transform={`translate(${x} ${y}) scale(${size})`}
      fill={color}
    />
  );
}

function Bell() {
  const { colors, hues } = useTheme();

  return (
    <G transform="translate(180 166) rotate(-8) scale(0.235) translate(-512 -540)">
      <Circle cx={512} cy={800} r={84} fill={CLAPPER_COLOR} />
      <Path d={BELL_PATH} fill="url(#bell)" stroke={hues.blue.tint} strokeWidth={20} />
      <Path
        d="M416 452h192M416 544h192M416 636h104"
        stroke={colors.onSolid}
        strokeWidth={40}
        strokeLinecap="round"
      />
    </G>
  );
}

/** The app's bell between a timetable and a note. It scales to fit `style`. */
export function WelcomeIllustration({ style }) {
  const { colors, hues } = useTheme();

  return (
    <Svg aria-hidden viewBox="0 0 360 290" style={style}>
      <Defs>
        <LinearGradient id="bell" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={hues.blue.solid} />
          <Stop offset="1" stopColor={colors.heroGradient[1]} />
        </LinearGradient>
      </Defs>
      <Circle cx={180} cy={145} r={142} fill={hues.blue.tint} />
      <Circle cx={180} cy={145} r={108} fill={hues.blue.fill} />
      <TimetableCard />
      <NoteCard />
      <Bell />
      <Path
        d="M150 74l-8-12M170 64l-2-15M191 69l6-13"
        stroke={hues.blue.accent}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle
        cx={292}
        cy={226}
        r={22}
        fill={hues.green.solid}
        stroke={hues.blue.tint}
        strokeWidth={4}
      />
      <Path
        d="M283 226l6.5 6.5L301 220"
        fill="none"
        stroke={colors.onSolid}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Sparkle x={64} y={36} size={11} color={hues.violet.accent} />
      <Sparkle x={90} y={254} size={8} color={hues.teal.accent} />
      <Sparkle x={286} y={26} size={7} color={hues.pink.accent} />
    </Svg>
  );
}
