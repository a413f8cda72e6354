import { useTranslation } from "react-i18next";

import { useAllergenCodes } from "../../hooks/meals/useAllergies";
import { formatSchoolAndClass } from "../onboarding/classText";
import { LinkRow, SettingsGroup } from "./SettingsGroup";

export function SchoolDaySettings({ user }) {
  const { t } = useTranslation("settings");
  const allergenNames = useAllergenCodes().data?.map((code) => t(`meals:allergens.${code}`));

  return (
    <SettingsGroup title={t("groups.schoolDay")}>
      <LinkRow
        icon="school"
        tone="school"
        title={t("onboarding:steps.class")}
        subtitle={formatSchoolAndClass(user)}
        href="/settings/class"
      />
      <LinkRow
        icon="time"
        tone="timetable"
        title={t("timetable:bells.title")}
        href="/settings/bell-times"
      />
      <LinkRow
        icon="restaurant"
        tone="success"
        title={t("meals:allergies.title")}
        subtitle={allergenNames?.join(", ")}
        href="/settings/allergies"
      />
      <LinkRow
        icon="notifications"
        tone="exam"
        title={t("reminders:title")}
        href="/settings/notifications"
      />
    </SettingsGroup>
  );
}
