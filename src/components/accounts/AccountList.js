import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccountList, useAccountSummary } from "../../hooks/accounts/useAccounts";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { getFieldConstraints } from "../../services/fieldRules";
import { EmptyState } from "../EmptyState";
import { ConnectionBanner } from "../school/StaffParts";
import { SearchField } from "../SearchField";
import { AccountFilters } from "./AccountFilters";
import { formatPosition, getStatusBadge } from "./labels";
import { BadgeRow, GroupedList } from "../school/ListParts";
import { SignInSummaryCard } from "./SignInSummaryCard";

const DEFAULT_FILTERS = { role: "student" };

function AccountRow({ account }) {
  return (
    <BadgeRow
      title={account.displayName}
      subtitle={account.role === "staff" ? account.loginId : formatPosition(account)}
      badge={getStatusBadge(account)}
      onPress={() => router.push(`/staff/accounts/${account.id}`)}
    />
  );
}

export function AccountList() {
  const { t } = useTranslation("accounts");
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const { role, status, schoolClass } = filters;
  const summaryQuery = useAccountSummary();
  const listQuery = useAccountList({ role, status, q, ...schoolClass });
  const summary = summaryQuery.data;
  const isFiltered = Boolean(q || status || schoolClass);
  const hasNoStudents = role === "student" && summary?.studentCount === 0 && !isFiltered;

  function clearFilters() {
    setFilters({ role });
    setSearchText("");
  }

  const header = (
    <>
      <ConnectionBanner />
      {summary && role === "student" && (
        <SignInSummaryCard summary={summary} schoolClass={schoolClass} />
      )}
      {!hasNoStudents && (
        <SearchField
          label={t("filters.search")}
          value={searchText}
          maxLength={getFieldConstraints("StudentFields", "displayName").maxLength}
          onChangeText={setSearchText}
        />
      )}
      <AccountFilters filters={filters} classes={summary?.classes ?? []} onChange={setFilters} />
    </>
  );
  const empty = isFiltered ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t("empty.noMatch")}
      actionLabel={t("empty.clearFilters")}
      onAction={clearFilters}
    />
  ) : (
    <EmptyState
      icon="people"
      tone="school"
      title={t("empty.title")}
      message={t("empty.message")}
      actionLabel={t("import.title")}
      onAction={() => router.push("/staff/accounts/import")}
    />
  );

  return (
    <GroupedList
      query={{
        ...listQuery,
        refetch: () => Promise.all([listQuery.refetch(), summaryQuery.refetch()]),
      }}
      header={header}
      empty={empty}
      renderRow={(account) => <AccountRow account={account} />}
    />
  );
}
