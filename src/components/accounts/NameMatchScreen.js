import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { buildNameMatchChoices } from "../../domain/rosterPlan";
import { confirmDiscard } from "../../hooks/useDiscardGuard";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Column } from "../Layout";
import { ListGroup } from "../ListGroup";
import { OptionRow } from "../ListRow";
import { GroupedItem } from "../school/ListParts";
import { Screen, useContentPadding } from "../Screen";
import { SearchField } from "../SearchField";
import { formatPositionChange } from "./labels";

function NameMatchList({ rows, accountsById, confirmedIds, onChange }) {
  const { t } = useTranslation("accounts");
  const [searchText, setSearchText] = useState("");
  const query = searchText.trim().toLowerCase();
  const visibleRows = rows.filter((row) => row.displayName.toLowerCase().includes(query));
  const isAllConfirmed = confirmedIds.size === rows.length;

  function toggleAccount(id) {
    const ids = new Set(confirmedIds);
    if (!ids.delete(id)) ids.add(id);
    onChange(ids);
  }

  function toggleAllAccounts() {
    onChange(new Set(isAllConfirmed ? [] : rows.map((row) => row.suggestedAccountId)));
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <Banner tone="exam" title={t("nameMatches.question")} message={t("nameMatches.warning")} />
      <SearchField
        label={t("nameMatches.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      {query === "" && rows.length > 1 && (
        <ListGroup>
          <OptionRow
            role="checkbox"
            tone="school"
            title={t("nameMatches.selectAll", { count: rows.length })}
            isSelected={isAllConfirmed}
            onPress={toggleAllAccounts}
          />
        </ListGroup>
      )}
    </Column>
  );

  return (
    <FlashList
      data={visibleRows}
      extraData={confirmedIds}
      keyExtractor={(row) => row.suggestedAccountId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="search" tone="school" title={t("empty.noMatch")} />}
      renderItem={({ item: row, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === visibleRows.length - 1}>
          <OptionRow
            role="checkbox"
            tone="school"
            title={row.displayName}
            subtitle={formatPositionChange(accountsById[row.suggestedAccountId], row)}
            isSelected={confirmedIds.has(row.suggestedAccountId)}
            onPress={() => toggleAccount(row.suggestedAccountId)}
          />
        </GroupedItem>
      )}
    />
  );
}

/** Asks which of `rows` are last year's students. A row that is not selected gets a new account. */
export function NameMatchScreen({ rows, accountsById, onBack, onDecide }) {
  const { t } = useTranslation("accounts");
  const [confirmedIds, setConfirmedIds] = useState(() => new Set());
  const counts = { keptCount: confirmedIds.size, newCount: rows.length - confirmedIds.size };

  async function closeScreen() {
    if (confirmedIds.size === 0 || (await confirmDiscard())) onBack();
  }

  const footer = (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        maxScale={1.4}
        aria-live="polite"
      >
        {t("nameMatches.summary", counts)}
      </AppText>
      <Button
        tone="school"
        label={t("common:done")}
        onPress={() => onDecide(buildNameMatchChoices(rows, confirmedIds))}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      title={t("nameMatches.title")}
      onBack={closeScreen}
      footer={footer}
    >
      <NameMatchList
        rows={rows}
        accountsById={accountsById}
        confirmedIds={confirmedIds}
        onChange={setConfirmedIds}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
