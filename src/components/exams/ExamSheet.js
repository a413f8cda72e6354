import { randomUUID } from "expo-crypto";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { moveExam } from "../../domain/exams";
import { shiftDate } from "../../domain/schoolCalendar";
import { useToday } from "../../hooks/useToday";
import { getFieldRules } from "../../services/fieldRules";
import { deleteExam, saveExam } from "../../services/reviews.service";
import { confirmAction } from "../../store/overlay.store";
import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { Sheet } from "../Sheet";
import { ExamDateField } from "./ExamDateField";

const DEFAULT_LEAD_DAY_COUNT = 14;

/** Adds an exam, or edits the name and date of the student's own `exam`. */
export function ExamSheet({ exam, onSaved, onDeleted, onClose }) {
  const { t } = useTranslation("reviews");
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: exam?.name ?? "",
      startDate: exam?.startDate ?? shiftDate(today, DEFAULT_LEAD_DAY_COUNT),
    },
  });

  async function saveForm({ name, startDate }) {
    const baseExam = exam ?? { id: randomUUID(), startDate, isFromCalendar: false, subjects: [] };
    const savedExam = moveExam({ ...baseExam, name: name.trim() }, startDate);
    await saveExam(savedExam);
    onClose();
    onSaved?.(savedExam);
  }

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t("exam.deleteTitle"),
      message: t("exam.deleteMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteExam(exam);
      onDeleted();
    }
  }

  return (
    <Sheet
      title={t(exam ? "exam.edit" : "exam.add")}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          tone="exam"
          label={t("common:save")}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveForm)}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        rules={getFieldRules("ExamInput", "name")}
        label={t("exam.name")}
        placeholder={t("exam.namePlaceholder")}
      />
      <ExamDateField control={control} name="startDate" />
      {exam && (
        <Button
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t("exam.delete")}
          onPress={confirmDelete}
        />
      )}
    </Sheet>
  );
}
