import { randomUUID } from "expo-crypto";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { assignElectiveCell } from "../../domain/timetablePlan";
import { getFieldRules } from "../../services/fieldRules";
import { deleteElective, saveElective, saveOverrides } from "../../services/timetable.service";
import { confirmAction } from "../../store/overlay.store";
import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { Row } from "../Layout";
import { Sheet } from "../Sheet";
import { ElectiveSuggestions } from "./ElectiveSuggestions";

/** Edits `elective`, or creates one when it is absent. `onSaved` receives the elective's id. */
export function ElectiveSheet({ plan, elective, onSaved, onClose }) {
  const { t } = useTranslation("timetable");
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: elective?.name ?? "", room: elective?.room ?? "" },
  });
  const typedName = useWatch({ control, name: "name" });
  const nameRules = getFieldRules("ElectiveInput", "name", {
    required: t("electives.nameRequired"),
  });

  function validateUniqueName(name) {
    const isTaken = plan.electives.some(
      (other) => other.id !== elective?.id && other.name === name.trim(),
    );
    return !isTaken || t("electives.nameTaken");
  }

  async function saveFields({ name, room }) {
    const id = elective?.id ?? randomUUID();
    await saveElective({ id, name: name.trim(), room: room.trim() || null });
    onSaved(id);
  }

  async function addSuggestion({ name, room, cells }) {
    const id = randomUUID();
    await saveElective({ id, name, room });
    await saveOverrides(cells.map((cell) => assignElectiveCell(plan, id, cell)));
    onSaved(id);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("electives.deleteTitle", { name: elective.name }),
      message: t("electives.deleteMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteElective(elective);
      onClose();
    }
  }

  const footer = (
    <Row wrap>
      {elective && (
        <Button
          grow
          variant="tinted"
          tone="danger"
          label={t("common:delete")}
          onPress={confirmDeletion}
        />
      )}
      <Button
        grow={2}
        tone="timetable"
        label={t("common:save")}
        isLoading={formState.isSubmitting}
        onPress={handleSubmit(saveFields)}
      />
    </Row>
  );

  return (
    <Sheet
      title={t(elective ? "electives.edit" : "electives.add")}
      subtitle={elective && t("electives.editSubtitle")}
      isDirty={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        rules={{
          ...nameRules,
          validate: { blank: nameRules.validate, unique: validateUniqueName },
        }}
        label={t("fields.subject")}
        placeholder={t("fields.subjectPlaceholder")}
      />
      <FormTextField
        control={control}
        name="room"
        rules={getFieldRules("ElectiveInput", "room")}
        label={t("fields.room")}
        placeholder={t("fields.roomPlaceholder")}
        onSubmitEditing={handleSubmit(saveFields)}
      />
      {!elective && (
        <ElectiveSuggestions plan={plan} searchText={typedName} onSelect={addSuggestion} />
      )}
    </Sheet>
  );
}
