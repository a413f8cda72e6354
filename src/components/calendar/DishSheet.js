import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getFieldRules } from "../../services/fieldRules";
import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { Row } from "../Layout";
import { AllergenPicker } from "../meals/AllergenPicker";
import { Sheet } from "../Sheet";
import { FieldLabel } from "../TextField";

/** Edits `dish` in the menu's draft, or adds one if there is none. */
export function DishSheet({ dish, onSubmit, onRemove, onClose }) {
  const { t } = useTranslation("calendar");
  const { control, handleSubmit, formState } = useForm({
    defaultValues: dish ?? { name: "", allergens: [] },
  });
  const allergens = useController({ control, name: "allergens" }).field;
  const submitDish = handleSubmit((values) => onSubmit({ ...values, name: values.name.trim() }));

  return (
    <Sheet
      title={t(dish ? "menu.editDish" : "menu.addDish")}
      isDirty={formState.isDirty}
      footer={
        <Row wrap>
          {dish && (
            <Button
              grow
              variant="tinted"
              tone="danger"
              label={t("menu.removeDish")}
              onPress={onRemove}
            />
          )}
          <Button grow={2} tone="school" label={t("common:done")} onPress={submitDish} />
        </Row>
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        rules={getFieldRules("MealItem", "name")}
        label={t("menu.dishName")}
        placeholder={t("menu.dishPlaceholder")}
      />
      <FieldLabel>{t("menu.allergens")}</FieldLabel>
      <AllergenPicker codes={allergens.value} onChange={allergens.onChange} />
    </Sheet>
  );
}
