import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING, useTheme } from "../../theme";
import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { IconButton } from "../IconButton";
import { Column, Row } from "../Layout";
import { FieldLabel } from "../TextField";

/** Edits the form's table at `tableIndex`, whose `rows` are `{cells}` with the header first. */
export function TableFields({ control, tableIndex }) {
  const { t } = useTranslation("notes");
  const { isLargeText } = useTheme();
  const name = `tables.${tableIndex}.rows`;
  const { fields: rows, append, remove } = useFieldArray({ control, name });

  function renderRow(row, rowIndex) {
    return (
      <Row key={row.id} gap="xs">
        {row.cells.map((_, columnIndex) => (
          <FormTextField
            key={columnIndex}
            isLabelHidden
            control={control}
            name={`${name}.${rowIndex}.cells.${columnIndex}`}
            label={t("correct.cell", { row: rowIndex + 1, column: columnIndex + 1 })}
            style={isLargeText ? styles.wideCell : styles.cell}
          />
        ))}
        {rowIndex > 0 && (
          <IconButton
            isPlain
            icon="remove-circle-outline"
            color="textSecondary"
            label={t("correct.removeRow", { row: rowIndex + 1 })}
            onPress={() => remove(rowIndex)}
          />
        )}
      </Row>
    );
  }

  return (
    <Column gap="xs">
      <FieldLabel>{t("correct.table", { number: tableIndex + 1 })}</FieldLabel>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
      >
        {rows.map(renderRow)}
      </ScrollView>
      <Button
        isCompact
        variant="plain"
        tone="notes"
        icon="add"
        label={t("correct.addRow")}
        style={styles.addButton}
        onPress={() => append({ cells: rows[0].cells.map(() => "") })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "column", gap: SPACING.xs, paddingVertical: SPACING.xs },
  cell: { width: 150 },
  wideCell: { width: 240 },
  addButton: { alignSelf: "flex-start" },
});
