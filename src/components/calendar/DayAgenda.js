import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { listDayEntries } from "../../domain/staffCalendar";
import { IconSquare } from "../IconSquare";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { ENTRY_STYLES, getEntrySubtitle, getEntryTitle } from "./entryText";

/** The entries and meals of `date`. An imported entry is read-only; a staff status overrides it. */
export function DayAgenda({ range, date, onEditStatus }) {
  const { t } = useTranslation("calendar");
  const entries = listDayEntries(range, date);
  const { meals } = range.days.find((day) => day.date === date);
  const listedMeals = meals.length > 0 ? meals : [{ type: "lunch", items: [] }];

  return (
    <ListGroup>
      {entries.length === 0 && (
        <ListRow
          title={t("noEntries")}
          titleColor="textSecondary"
          leading={<IconSquare isTinted icon="calendar-clear" tone="neutral" />}
        />
      )}
      {entries.map((entry, index) => (
        <ListRow
          key={index}
          {...ENTRY_STYLES[entry.kind]}
          title={getEntryTitle(entry)}
          subtitle={getEntrySubtitle(entry)}
          onPress={entry.status && (() => onEditStatus(entry.status))}
        />
      ))}
      {listedMeals.map(({ type, items }) => (
        <ListRow
          key={type}
          icon="restaurant"
          tone="success"
          title={t(`menu.titles.${type}`)}
          subtitle={items.map(({ name }) => name).join(", ") || t("meals:noMenu")}
          onPress={() => router.push({ pathname: "/staff/calendar/menu", params: { date, type } })}
        />
      ))}
    </ListGroup>
  );
}
