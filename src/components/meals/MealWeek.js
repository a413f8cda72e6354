import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SCHOOL_WEEKDAYS } from "../../domain/schoolCalendar";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { AllergenLegend } from "./AllergenLegend";
import { AllergyCaution } from "./AllergyCaution";
import { MealDayCard } from "./MealDayCard";
import { MyAllergies } from "./MyAllergies";

/** The week's menus. In the current week they start at today, with earlier days one tap away. */
export function MealWeek({ schoolDays, today, allergenCodes }) {
  const { t } = useTranslation("meals");
  const [arePastDaysShown, setArePastDaysShown] = useState(false);
  const listedDays = schoolDays.filter(
    ({ weekday, meals }) => SCHOOL_WEEKDAYS.includes(weekday) || meals.length > 0,
  );
  const todayIndex = listedDays.findIndex(({ date }) => date === today);
  const firstIndex = arePastDaysShown ? 0 : Math.max(todayIndex, 0);

  if (listedDays.every(({ meals }) => meals.length === 0)) {
    return (
      <EmptyState
        icon="restaurant"
        tone="success"
        title={t("emptyWeek.title")}
        message={t("emptyWeek.message")}
      />
    );
  }
  return (
    <>
      <MyAllergies allergenCodes={allergenCodes} />
      {firstIndex > 0 && (
        <Button
          isCompact
          variant="tinted"
          tone="neutral"
          icon="chevron-up"
          label={t("showPastDays")}
          onPress={() => setArePastDaysShown(true)}
        />
      )}
      {listedDays.slice(firstIndex).map((schoolDay) => (
        <MealDayCard
          key={schoolDay.date}
          schoolDay={schoolDay}
          isToday={schoolDay.date === today}
          allergenCodes={allergenCodes}
        />
      ))}
      <AllergyCaution />
      <AllergenLegend allergenCodes={allergenCodes} />
    </>
  );
}
