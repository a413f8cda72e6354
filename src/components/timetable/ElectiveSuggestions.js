import { useTranslation } from "react-i18next";

import { useElectiveSuggestions } from "../../hooks/timetable/useElectiveSuggestions";
import { Icon } from "../Icon";
import { Column } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { FieldLabel } from "../TextField";
import { joinParts } from "./slotText";

/** The grade's electives that `plan` lacks and whose name contains `searchText`. */
export function ElectiveSuggestions({ plan, searchText, onSelect }) {
  const { t } = useTranslation("timetable");
  const suggestions = useElectiveSuggestions()
    .filter(({ name }) => name.toLowerCase().includes(searchText.trim().toLowerCase()))
    .filter(({ name }) => !plan.electives.some((elective) => elective.name === name));
  const formatCell = ({ weekday, period }) => `${t(`weekdays.${weekday}`)} ${period}`;

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <FieldLabel>{t("electives.suggestions")}</FieldLabel>
      <ListGroup>
        {suggestions.map((suggestion) => (
          <ListRow
            key={`${suggestion.name}/${suggestion.room}`}
            title={suggestion.name}
            subtitle={joinParts([suggestion.room, suggestion.cells.map(formatCell).join(", ")])}
            trailing={<Icon name="add-circle" size={24} color="timetable" />}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
