import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCalendarRange, useCalendarWrite } from "../../hooks/calendar/useCalendar";
import { confirmDiscard, useDiscardGuard } from "../../hooks/useDiscardGuard";
import { formatDate } from "../../i18n/format";
import { deleteSchoolMeal, saveSchoolMeal } from "../../services/calendar.service";
import { getFieldRules } from "../../services/fieldRules";
import { confirmAction } from "../../store/overlay.store";
import { FormTextField } from "../FormTextField";
import { QueryState } from "../QueryState";
import { ConnectionBanner } from "../school/StaffParts";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { SegmentedControl } from "../SegmentedControl";
import { DishesField } from "./DishesField";
import { SaveButton } from "./SaveButton";

const MEAL_TYPES = ["breakfast", "lunch", "dinner"];

function getFormValues(day, type) {
  const meal = day?.meals.find((candidate) => candidate.type === type);
  return { kcal: String(meal?.kcal ?? ""), items: meal?.items ?? [] };
}

export function MenuScreen({ date, initialType }) {
  const { t } = useTranslation("calendar");
  const [type, setType] = useState(MEAL_TYPES.includes(initialType) ? initialType : "lunch");
  const rangeQuery = useCalendarRange({ from: date, to: date });
  const day = rangeQuery.data?.days[0];
  const { control, handleSubmit, formState, reset } = useForm({
    values: getFormValues(day, type),
    // A refetch must not replace what is being edited.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = formState;
  const hasDishes = useWatch({ control, name: "items" }).length > 0;
  const allowLeave = useDiscardGuard(isDirty);
  const saving = useCalendarWrite(saveSchoolMeal, closeScreen);
  const restoring = useCalendarWrite(deleteSchoolMeal, closeScreen);

  function closeScreen() {
    allowLeave();
    navigateBack();
  }

  async function selectType(nextType) {
    if (nextType !== type && (!isDirty || (await confirmDiscard()))) {
      reset(getFormValues(day, nextType), { keepDirtyValues: false });
      setType(nextType);
    }
  }

  function saveMeal({ kcal, items }) {
    // An unchanged menu is not saved, so that it keeps following the imported files.
    if (isDirty) {
      saving.mutate({ date, type, kcal: Number(kcal) || null, items });
    } else {
      closeScreen();
    }
  }

  async function confirmRestore() {
    const isConfirmed = await confirmAction({
      title: t("menu.restoreTitle"),
      message: t("menu.restoreMessage"),
      confirmLabel: t("menu.restoreConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      restoring.mutate({ date, type });
    }
  }

  return (
    <Screen
      title={t("menu.title")}
      subtitle={formatDate(date, "longDate")}
      footer={day && <SaveButton write={saving} onPress={handleSubmit(saveMeal)} />}
    >
      <ConnectionBanner />
      <SegmentedControl
        label={t("menu.type")}
        options={MEAL_TYPES.map((value) => ({ value, label: t(`meals:types.${value}`) }))}
        value={type}
        onChange={selectType}
      />
      <QueryState query={rangeQuery}>
        {() => (
          <>
            <DishesField control={control} />
            {hasDishes && (
              <FormTextField
                control={control}
                name="kcal"
                rules={{
                  ...getFieldRules("MealInput", "kcal"),
                  pattern: { value: /^\d+(\.\d+)?$/, message: t("menu.kcalInvalid") },
                }}
                inputMode="decimal"
                label={t("menu.kcal")}
              />
            )}
            {day.editedMealTypes.includes(type) && (
              <SaveButton
                isCompact
                variant="plain"
                icon="arrow-undo"
                write={restoring}
                label={t("menu.restore")}
                onPress={confirmRestore}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
