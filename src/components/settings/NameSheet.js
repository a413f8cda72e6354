import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../i18n/errors";
import { getFieldRules } from "../../services/fieldRules";
import { saveDisplayName } from "../../services/profile.service";
import { showToast } from "../../store/overlay.store";
import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { Sheet } from "../Sheet";

export function NameSheet({ displayName, onClose }) {
  const { t } = useTranslation("settings");
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { displayName },
  });
  const validate = (text) => text.trim() !== "" || t("common:validation.required");

  const saveName = handleSubmit(async (values) => {
    try {
      await saveDisplayName(values.displayName.trim());
    } catch (error) {
      setError("displayName", { message: getErrorMessage(error) });
      return;
    }
    showToast(t("common:saved"));
    onClose();
  });

  return (
    <Sheet
      title={t("account.changeName")}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t("common:save")} isLoading={formState.isSubmitting} onPress={saveName} />
      }
    >
      <FormTextField
        autoFocus
        autoComplete="name"
        enterKeyHint="done"
        control={control}
        name="displayName"
        label={t("account.name")}
        rules={{ ...getFieldRules("ProfileUpdate", "displayName"), validate }}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
