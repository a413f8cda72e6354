import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSubjectHue } from "../../hooks/useSubjectHue";
import { createStylesHook, RADIUS } from "../../theme";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { CellText } from "./CellText";
import { GridText } from "./GridText";
import { describeSlot } from "./slotText";

const SHORT_SUBJECT_LENGTH = 4;

function CancelledContent({ slot }) {
  const styles = useStyles();
  const { t } = useTranslation("timetable");

  return (
    <>
      {slot.subject && (
        <CellText color="textSecondary" style={styles.struck}>
          {slot.subject}
        </CellText>
      )}
      <Icon name="close-circle" size={13} color="danger" />
      <CellText color="danger">{t("cancelled")}</CellText>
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
        <CellText
          variant={slot.subject.length > SHORT_SUBJECT_LENGTH ? "micro" : "caption"}
          weight="semibold"
          color={hue.text}
          numberOfLines={maxLineCount}
        >
          {slot.subject}
        </CellText>
      )}
      {detail && (
        <CellText icon={slot.examSubject && "flag"} color={hue.text}>
          {detail}
        </CellText>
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
