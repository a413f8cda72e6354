import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { getDefaultDeadline } from "../../domain/deadlines";
import { createAssessment, updateAssessment } from "../../services/assessments.service";
import { getFieldRules } from "../../services/fieldRules";
import { FormTextField } from "../FormTextField";
import { AudienceField } from "../school/AudienceField";
import { DeadlineField } from "../school/DeadlineField";
import { EditorScreen } from "../school/EditorScreen";

const NEW_ASSESSMENT = { title: "", subject: "", instructions: "", audience: null };

export function AssessmentEditor({ assessment = NEW_ASSESSMENT }) {
  const { t } = useTranslation("assessments");
  const { clock } = useAdapters();
  const { id, title, subject, instructions, audience } = assessment;
  const dueAt = id ? new Date(assessment.dueAt) : getDefaultDeadline(clock.getNow());
  const form = useForm({ defaultValues: { title, subject, instructions, audience, dueAt } });

  const getTextFieldProps = (name, messages) => ({
    control: form.control,
    name,
    label: t(`editor.${name}`),
    rules: getFieldRules("AssessmentInput", name, messages),
  });

  return (
    <EditorScreen
      resource="assessments"
      id={id}
      form={form}
      createRecord={createAssessment}
      updateRecord={updateAssessment}
    >
      <AudienceField control={form.control} />
      <FormTextField
        {...getTextFieldProps("title", { required: t("notices:editor.titleRequired") })}
      />
      <FormTextField {...getTextFieldProps("subject")} />
      <DeadlineField control={form.control} name="dueAt" isPastAllowed={Boolean(id)} />
      <FormTextField multiline {...getTextFieldProps("instructions")} />
    </EditorScreen>
  );
}
