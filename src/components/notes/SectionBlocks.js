import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, RADIUS, SPACING, useTone } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { DataTable } from "../richText/DataTable";
import { RichText } from "../richText/RichText";

export function FlowBlock({ steps, scale }) {
  const styles = useStyles();
  const hue = useTone("notes");

  return (
    <View>
      {steps.map((step, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="arrow-down" size={16} color="notes" style={styles.arrow} />}
          <Row accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <AppText variant="caption" weight="bold" color="onSolid" maxScale={1.3}>
                {index + 1}
              </AppText>
            </View>
            <View style={styles.stepText}>
              <RichText isInline weight="semibold" color={hue.text} scale={scale}>
                {step}
              </RichText>
            </View>
          </Row>
        </Fragment>
      ))}
    </View>
  );
}

export function TableBlock({ table, scale }) {
  const textRows = [table.headers, ...table.rows];
  const rows = textRows.map((cells, rowIndex) =>
    cells.map((cell, columnIndex) => (
      <RichText
        key={columnIndex}
        isInline
        weight={rowIndex === 0 ? "semibold" : undefined}
        scale={scale}
      >
        {cell}
      </RichText>
    )),
  );
  return <DataTable rows={rows} textRows={textRows} textStyle={{ variant: "body", scale }} />;
}

export function ExamPointCallout({ children }) {
  const styles = useStyles();
  const { t } = useTranslation("notes");
  const hue = useTone("exam");

  return (
    <View style={styles.callout}>
      <Row gap="xs">
        <Icon name="bulb" size={15} color={hue.text} />
        <AppText variant="caption" weight="bold" color={hue.text}>
          {t("reader.examPoint")}
        </AppText>
      </Row>
      {children}
    </View>
  );
}

const STEP_NUMBER_SIZE = 24;

const useStyles = createStylesHook(({ tones }) => ({
  step: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.iconSquare,
    backgroundColor: tones.notes.tint,
  },
  stepNumber: {
    minWidth: STEP_NUMBER_SIZE,
    minHeight: STEP_NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: STEP_NUMBER_SIZE / 2,
    backgroundColor: tones.notes.solid,
  },
  stepText: { flex: 1 },
  arrow: { marginLeft: SPACING.lg },
  callout: {
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: tones.exam.border,
    borderLeftColor: tones.exam.solid,
    backgroundColor: tones.exam.tint,
  },
}));
