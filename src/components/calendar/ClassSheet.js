import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { ClassFields } from "../onboarding/ClassFields";
import { Sheet } from "../Sheet";

const NO_CLASS = { grade: null, className: "", department: null };

export function ClassSheet({ classList, schoolClass = NO_CLASS, onSelect, onClose }) {
  const { t } = useTranslation("calendar");
  const { control, handleSubmit } = useForm({ defaultValues: schoolClass });

  function selectClass(values) {
    onSelect({ ...values, className: values.className.trim() });
    onClose();
  }

  return (
    <Sheet
      title={t("timetable.chooseClass")}
      footer={<Button tone="school" label={t("common:done")} onPress={handleSubmit(selectClass)} />}
      onClose={onClose}
    >
      <ClassFields control={control} classList={classList} />
    </Sheet>
  );
}
