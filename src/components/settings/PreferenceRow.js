import { useState } from "react";
import { useTranslation } from "react-i18next";

import { setPreferences, usePreferencesStore } from "../../store/preferences.store";
import { ListGroup } from "../ListGroup";
import { ListRow, OptionRow } from "../ListRow";
import { Sheet } from "../Sheet";

/** Shows the preference `name` and opens a sheet to choose among its `values`. */
export function PreferenceRow({ name, values, ...rowProps }) {
  const { t } = useTranslation("settings");
  const currentValue = usePreferencesStore((preferences) => preferences[name]);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`${name}.title`);

  function selectValue(value) {
    setPreferences({ [name]: value });
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        value={t(`${name}.${currentValue}`)}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup role="radiogroup" aria-label={title}>
          {values.map((value) => (
            <OptionRow
              key={value}
              title={t(`${name}.${value}`)}
              isSelected={value === currentValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
