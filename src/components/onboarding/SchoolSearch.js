import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSchoolSearch } from "../../hooks/onboarding/useSchools";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { EmptyState } from "../EmptyState";
import { IconSquare } from "../IconSquare";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { QueryState } from "../QueryState";
import { SearchField } from "../SearchField";

const MAX_SEARCH_LENGTH = 50;

function SchoolResults({ searchText, onSelect }) {
  const { t } = useTranslation("onboarding");
  const searchQuery = useSchoolSearch(searchText);

  function renderSchools(schools) {
    if (schools.length === 0) {
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title={t("school.noResults")}
          message={t("school.noResultsMessage")}
        />
      );
    }
    return (
      <ListGroup>
        {schools.map((school) => (
          <ListRow
            key={school.id}
            leading={<IconSquare isTinted icon="school" tone="school" />}
            title={school.name}
            subtitle={school.address}
            onPress={() => onSelect(school)}
          />
        ))}
      </ListGroup>
    );
  }

  return <QueryState query={searchQuery}>{renderSchools}</QueryState>;
}

export function SchoolSearch({ onSelect }) {
  const { t } = useTranslation("onboarding");
  const [inputText, setInputText] = useState("");
  const searchText = useDebouncedValue(inputText.trim());

  return (
    <>
      <SearchField
        label={t("school.searchLabel")}
        value={inputText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setInputText}
      />
      {searchText === "" ? (
        <EmptyState
          icon="school"
          tone="school"
          title={t("school.promptTitle")}
          message={t("school.promptMessage")}
        />
      ) : (
        <SchoolResults searchText={searchText} onSelect={onSelect} />
      )}
    </>
  );
}
