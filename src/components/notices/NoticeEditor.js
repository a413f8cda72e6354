import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getFieldRules } from "../../services/fieldRules";
import { createNotice, updateNotice } from "../../services/notices.service";
import { FormTextField } from "../FormTextField";
import { ListGroup } from "../ListGroup";
import { AudienceField } from "../school/AudienceField";
import { EditorScreen } from "../school/EditorScreen";
import { SwitchRow } from "../SwitchRow";

const NEW_NOTICE = { title: "", body: "", audience: [], isPinned: false };

export function NoticeEditor({ notice = NEW_NOTICE }) {
  const { t } = useTranslation("notices");
  const { id, title, body, audience, isPinned } = notice;
  const form = useForm({ defaultValues: { title, body, audience, isPinned } });
  const { control } = form;

  return (
    <EditorScreen
      resource="notices"
      id={id}
      form={form}
      createRecord={createNotice}
      updateRecord={updateNotice}
    >
      <AudienceField control={control} />
      <FormTextField
        control={control}
        name="title"
        label={t("editor.title")}
        rules={getFieldRules("NoticeInput", "title", { required: t("editor.titleRequired") })}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t("editor.body")}
        rules={getFieldRules("NoticeInput", "body")}
        inputStyle={styles.body}
      />
      <Controller
        control={control}
        name="isPinned"
        render={({ field: { value, onChange } }) => (
          <ListGroup>
            <SwitchRow
              icon="pin"
              tone="exam"
              title={t("pin.pin")}
              value={value}
              onChange={onChange}
            />
          </ListGroup>
        )}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 220 },
});
