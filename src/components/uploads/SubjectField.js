import { useTranslation } from "react-i18next";

import { MAX_SUBJECT_LENGTH } from "../../domain/uploadDraft";
import { Column } from "../Layout";
import { TextField } from "../TextField";

export function SubjectField({ value, onChange }) {
  const { t } = useTranslation("uploads");

  return (
    <Column gap="sm">
      <TextField
        label={t("subject.label")}
        placeholder={t("subject.placeholder")}
        value={value}
        maxLength={MAX_SUBJECT_LENGTH}
        enterKeyHint="done"
        onChangeText={onChange}
      />
    </Column>
  );
}
