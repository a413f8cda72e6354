import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUnits } from "../../hooks/notes/useNoteQueries";
import { useSubjectNames } from "../../hooks/notes/useSubjectNames";
import { getErrorMessage } from "../../i18n/errors";
import { getFieldRules } from "../../services/fieldRules";
import { updateNote } from "../../services/notes.service";
import { showToast } from "../../store/overlay.store";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ChipGroup } from "../Chip";
import { FormTextField } from "../FormTextField";
import { Sheet } from "../Sheet";

function NoteLabelSheet({ note, form, title, onClose, children }) {
  const { t } = useTranslation("notes");
  const { isDirty, isSubmitting, errors } = form.formState;

  async function saveLabels(values) {
    const changes = Object.entries(values).map(([name, value]) => [name, value.trim()]);
    try {
      await updateNote(note, Object.fromEntries(changes));
    } catch (error) {
      form.setError("root", { message: getErrorMessage(error) });
      return;
    }
    showToast(values.subject ? t("move.done", values) : t("common:saved"));
    onClose();
  }

  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          tone="notes"
          label={t("common:save")}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(saveLabels)}
        />
      }
    >
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      {children}
    </Sheet>
  );
}

/** A required field of NoteUpdate, with the student's existing `names` as one-tap choices. */
function LabelField({ form, name, names = [], ...props }) {
  const { t } = useTranslation("notes");
  const value = useWatch({ control: form.control, name });
  const validate = (text) => text.trim() !== "" || t("common:validation.required");

  return (
    <>
      <FormTextField
        control={form.control}
        name={name}
        label={t(`fields.${name}`)}
        rules={{ ...getFieldRules("NoteUpdate", name), validate }}
        {...props}
      />
      {names.length > 0 && (
        <ChipGroup
          isScrollable
          tone="notes"
          label={t(`move.existing.${name}`)}
          options={names.map((option) => ({ value: option, label: option }))}
          value={value}
          onChange={(option) =>
            form.setValue(name, option, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </>
  );
}

export function RenameNoteSheet({ note, onClose }) {
  const { t } = useTranslation("notes");
  const form = useForm({ defaultValues: { title: note.title } });

  return (
    <NoteLabelSheet note={note} form={form} title={t("rename.title")} onClose={onClose}>
      <LabelField autoFocus form={form} name="title" />
    </NoteLabelSheet>
  );
}

export function MoveNoteSheet({ note, onClose }) {
  const { t } = useTranslation("notes");
  const form = useForm({ defaultValues: { subject: note.subject, unit: note.unit } });
  const subject = useWatch({ control: form.control, name: "subject" });
  const subjectNames = useSubjectNames();
  const unitsQuery = useUnits(subjectNames.find((name) => name === subject));

  return (
    <NoteLabelSheet note={note} form={form} title={t("move.title")} onClose={onClose}>
      <LabelField form={form} name="subject" names={subjectNames} />
      <LabelField form={form} name="unit" names={unitsQuery.data?.map(({ name }) => name)} />
    </NoteLabelSheet>
  );
}
