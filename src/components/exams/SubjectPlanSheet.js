import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { replaceSubjects } from "../../domain/exams";
import { useUnits } from "../../hooks/notes/useNoteQueries";
import { saveExam } from "../../services/reviews.service";
import { Button } from "../Button";
import { ChipGroup } from "../Chip";
import { Column } from "../Layout";
import { ListGroup } from "../ListGroup";
import { OptionRow } from "../ListRow";
import { QueryState } from "../QueryState";
import { Sheet } from "../Sheet";
import { Skeleton } from "../Skeleton";
import { FieldLabel, FieldMessage } from "../TextField";
import { ExamDateField } from "./ExamDateField";
import { getExamName } from "./examText";

function UnitsField({ control, subject }) {
  const { t } = useTranslation("reviews");
  const query = useUnits(subject);
  const { field, fieldState, formState } = useController({
    control,
    name: "units",
    rules: { required: t("plan.unitsRequired") },
  });

  function toggleUnit(name) {
    const isSelected = field.value.includes(name);
    field.onChange(
      isSelected ? field.value.filter((unit) => unit !== name) : [...field.value, name],
    );
  }

  // A saved unit whose notes are gone stays listed, so that it can be taken out of the scope.
  const addSavedUnits = (units) => [
    ...units,
    ...formState.defaultValues.units
      .filter((name) => !units.some((unit) => unit.name === name))
      .map((name) => ({ name })),
  ];

  return (
    <Column gap="sm">
      <FieldLabel>{t("plan.units")}</FieldLabel>
      <QueryState query={query} skeleton={<Skeleton rowCount={2} />}>
        {(units) => (
          <ListGroup>
            {addSavedUnits(units).map(({ name, noteCount }) => (
              <OptionRow
                key={name}
                role="checkbox"
                tone="exam"
                title={name}
                subtitle={noteCount && t("notes:noteCount", { count: noteCount })}
                isSelected={field.value.includes(name)}
                onPress={() => toggleUnit(name)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button variant="plain" label={t("common:more")} onPress={query.loadMore} />
      )}
      <FieldMessage error={fieldState.error?.message} />
    </Column>
  );
}

/** Edits `plan`, the date and units of one subject, or adds one of `unplannedSubjects`. */
export function SubjectPlanSheet({ exam, plan, unplannedSubjects, onClose }) {
  const { t } = useTranslation("reviews");
  const { control, handleSubmit, formState, setValue } = useForm({
    defaultValues: plan ?? { subject: unplannedSubjects[0], date: exam.startDate, units: [] },
  });
  const { field: subjectField } = useController({ control, name: "subject" });
  const subject = subjectField.value;
  const otherPlans = exam.subjects.filter((other) => other.subject !== subject);

  function selectSubject(name) {
    subjectField.onChange(name);
    setValue("units", []);
  }

  async function savePlans(plans) {
    await saveExam(replaceSubjects({ ...exam, name: getExamName(exam) }, plans));
    onClose();
  }

  return (
    <Sheet
      title={plan ? plan.subject : t("plan.add")}
      subtitle={getExamName(exam)}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          tone="exam"
          label={t("common:save")}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit((values) => savePlans([...otherPlans, values]))}
        />
      }
    >
      {!plan && (
        <ChipGroup
          tone="exam"
          label={t("quizzes:subject")}
          options={unplannedSubjects.map((name) => ({ value: name, label: name }))}
          value={subject}
          onChange={selectSubject}
        />
      )}
      <ExamDateField control={control} name="date" />
      <UnitsField control={control} subject={subject} />
      {plan && (
        <Button
          variant="plain"
          tone="danger"
          icon="remove-circle-outline"
          label={t("plan.remove")}
          onPress={() => savePlans(otherPlans)}
        />
      )}
    </Sheet>
  );
}
