import { useTranslation } from "react-i18next";

import { MAX_SUBJECT_LENGTH } from "../../domain/uploadDraft";
import { useSubjectNames } from "../../hooks/notes/useSubjectNames";
import { ChipGroup } from "../Chip";
import { Column } from "../Layout";
import { TextField } from "../TextField";

export function SubjectField({ value, onChange }) {
  const { t } = useTranslation("uploads");
  const subjectNames = useSubjectNames();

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
      {subjectNames.length > 0 && (
        <ChipGroup
          isScrollable
          tone="notes"
          label={t("subject.suggestions")}
          options={subjectNames.map((name) => ({ value: name, label: name }))}
          value={value}
          onChange={(name) => onChange(name === value ? "" : name)}
        />
      )}
    </Column>
  );
}
