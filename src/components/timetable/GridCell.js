import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSubjectHue } from "../../hooks/useSubjectHue";
import { createStylesHook, RADIUS } from "../../theme";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { GridText } from "./GridText";
import { describeSlot } from "./slotText";

const SHORT_SUBJECT_LENGTH = 4;
const LONG_LATIN_WORD = /^[a-z]{8,}$/i;

/** Hangul wraps between syllables, but a long Latin word reads better condensed on one line. */
function SubjectText({ subject, color, maxLineCount }) {
  const styles = useStyles();
  const isCondensed = LONG_LATIN_WORD.test(subject);

  return (
    <GridText
      variant={subject.length > SHORT_SUBJECT_LENGTH ? "micro" : "caption"}
      weight="semibold"
      color={color}
      numberOfLines={isCondensed ? 1 : maxLineCount}
      style={isCondensed ? styles.condensed : styles.padded}
    >
      {subject}
    </GridText>
  );
}

function CancelledContent({ slot }) {
  const styles = useStyles();
  const { t } = useTranslation("timetable");

  return (
    <>
      {slot.subject && (
        <GridText color="textSecondary" style={styles.struck}>
          {slot.subject}
        </GridText>
      )}
      <Icon name="close-circle" size={13} color="danger" />
      <GridText color="danger">{t("cancelled")}</GridText>
    </>
  );
}

function LessonContent({ slot, hue, ownStart }) {
  const styles = useStyles();
  const { t } = useTranslation("timetable");
  const detail = slot.examSubject ?? (slot.isMakeUp ? t("makeUp") : slot.room);
  const hasMarks = slot.isElective || slot.memo !== null;
  const topLineCount = Number(Boolean(ownStart) || hasMarks);
  const maxLineCount = detail || topLineCount ? 2 : 3;

  return (
    <>
      {topLineCount > 0 && (
        <View style={styles.marks}>
          {slot.isElective && <Icon name="star" size={10} color={hue.text} />}
          {slot.memo !== null && <Icon name="chatbox-ellipses" size={10} color={hue.text} />}
          {ownStart && <GridText color={hue.text}>{ownStart}</GridText>}
        </View>
      )}
      {slot.subject && (
        <SubjectText subject={slot.subject} color={hue.text} maxLineCount={maxLineCount} />
      )}
      {detail && (
        <View style={styles.marks}>
          {slot.examSubject && <Icon name="flag" size={10} color={hue.text} />}
          <GridText color={hue.text}>{detail}</GridText>
        </View>
      )}
    </>
  );
}

/** With a boolean `isSelected` the cell is a checkbox; an unselected one is drawn without colour. */
export function GridCell({ schoolDay, slot, height, isCurrent, isSelected, onPress }) {
  const styles = useStyles();
  const isMuted = isSelected === false && !slot.isOverridden;
  const hue = useSubjectHue(isMuted ? null : slot.subject);
  const isFilled = slot.kind === "lesson";
  const ownStart = schoolDay.bellSource === "dayStatus" ? slot.start : null;

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={describeSlot(schoolDay, slot, isCurrent)}
      onPress={onPress}
      style={[
        styles.cell,
        styles[slot.kind],
        { height },
        isFilled && { backgroundColor: hue.fill },
      ]}
    >
      {slot.kind === "cancelled" ? (
        <CancelledContent slot={slot} />
      ) : (
        <LessonContent slot={slot} hue={hue} ownStart={ownStart} />
      )}
      {isCurrent && <View style={styles.ring} />}
      {isSelected && <View style={[styles.ring, { borderColor: hue.accent }]} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  cell: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.iconSquare,
  },
  free: { borderWidth: 1, borderStyle: "dashed", borderColor: tones.neutral.border },
  cancelled: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  condensed: { letterSpacing: -0.75 },
  padded: { paddingHorizontal: 2 },
  struck: { textDecorationLine: "line-through" },
  marks: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 2 },
  ring: {
    position: "absolute",
    inset: -1,
    borderRadius: RADIUS.iconSquare + 1,
    borderWidth: 2,
    borderColor: tones.brand.accent,
  },
}));
