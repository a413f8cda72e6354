import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { getErrorMessage } from "../../i18n/errors";
import { getFieldRules } from "../../services/fieldRules";
import { correctSection } from "../../services/notes.service";
import { showToast } from "../../store/overlay.store";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { TableFields } from "./TableFields";

function convertToFormValues({ heading, body, flow, tables, examPoints }) {
  return {
    heading,
    body,
    flow: flow.join("\n"),
    examPoints: examPoints.join("\n"),
    tables: tables.map(({ headers, rows }) => ({
      rows: [headers, ...rows].map((cells) => ({ cells })),
    })),
  };
}

function splitLines(text) {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}

/** A table whose rows were all removed is removed too. */
function convertToCorrection({ heading, body, flow, tables, examPoints }) {
  return {
    heading: heading.trim(),
    body: body.trim(),
    flow: splitLines(flow),
    examPoints: splitLines(examPoints),
    tables: tables
      .map((table) => table.rows.map(({ cells }) => cells))
      .filter((rows) => rows.length > 1)
      .map(([headers, ...rows]) => ({ headers, rows })),
  };
}

export function SectionEditorScreen({ note, section }) {
  const { t } = useTranslation("notes");
  const { control, handleSubmit, formState } = useForm({
    defaultValues: convertToFormValues(section),
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  async function saveCorrection(values) {
    try {
      await correctSection(note, section.id, convertToCorrection(values));
    } catch (error) {
      showToast(getErrorMessage(error), "error");
      return;
    }
    showToast(t("common:saved"));
    allowLeave();
    navigateBack();
  }

  const renderLinesField = (name) => (
    <FormTextField
      multiline
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      hint={t(`correct.${name}Hint`)}
    />
  );

  return (
    <Screen
      title={t("correct.title")}
      subtitle={note.title}
      backKind="close"
      footer={
        <Button
          tone="notes"
          label={t("common:save")}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveCorrection)}
        />
      }
    >
      <FormTextField
        control={control}
        name="heading"
        label={t("fields.heading")}
        rules={getFieldRules("SectionCorrection", "heading")}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t("fields.body")}
        hint={t("correct.bodyHint")}
        rules={{ maxLength: getFieldRules("SectionCorrection", "body").maxLength }}
        inputStyle={styles.body}
      />
      {renderLinesField("flow")}
      {formState.defaultValues.tables.map((_, tableIndex) => (
        <TableFields key={tableIndex} control={control} tableIndex={tableIndex} />
      ))}
      {renderLinesField("examPoints")}
      <Banner tone="neutral" message={t("correct.questionsNotice")} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 200 },
});
