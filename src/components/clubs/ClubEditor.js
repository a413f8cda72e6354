import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../device/AdapterContext";
import { getDefaultDeadline } from "../../domain/deadlines";
import { createClub, updateClub } from "../../services/clubs.service";
import { getFieldRules } from "../../services/fieldRules";
import { FormTextField } from "../FormTextField";
import { AudienceField } from "../school/AudienceField";
import { DeadlineField } from "../school/DeadlineField";
import { EditorScreen } from "../school/EditorScreen";

const NEW_CLUB = { name: "", description: "", capacity: 20, audience: [] };

const parseCapacity = (values) => ({ ...values, capacity: Number(values.capacity) });

export function ClubEditor({ club = NEW_CLUB }) {
  const { t } = useTranslation("clubs");
  const { clock } = useAdapters();
  const { id, name, description, audience } = club;
  const deadline = id ? new Date(club.deadline) : getDefaultDeadline(clock.getNow());
  const form = useForm({
    defaultValues: { name, description, audience, deadline, capacity: String(club.capacity) },
  });
  const { control } = form;

  return (
    <EditorScreen
      resource="clubs"
      id={id}
      form={form}
      createRecord={(values, idempotencyKey) => createClub(parseCapacity(values), idempotencyKey)}
      updateRecord={(clubId, values) => updateClub(clubId, parseCapacity(values))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("editor.name")}
        rules={getFieldRules("ClubInput", "name")}
      />
      <FormTextField
        control={control}
        name="capacity"
        inputMode="numeric"
        label={t("editor.capacity")}
        rules={{
          ...getFieldRules("ClubInput", "capacity"),
          pattern: { value: /^\d+$/, message: t("editor.capacityFormat") },
        }}
      />
      <AudienceField control={control} />
      <DeadlineField control={control} name="deadline" isPastAllowed={Boolean(id)} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t("editor.description")}
        rules={getFieldRules("ClubInput", "description")}
      />
    </EditorScreen>
  );
}
