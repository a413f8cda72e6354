import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme";
import { IconSquare } from "../IconSquare";
import { ListRow } from "../ListRow";
import { joinLabels } from "../school/labels";
import { useContentPadding } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { formatPosition, formatPositionChange } from "./labels";
import { BadgeRow, GroupedItem } from "../school/ListParts";

const ACTION_BADGES = {
  choose: { icon: "help-circle", tone: "exam" },
  confirm: { icon: "help-circle", tone: "exam" },
  update: { icon: "swap-horizontal", tone: "school" },
  create: { icon: "add-circle", tone: "success" },
  skip: { icon: "remove-circle", tone: "neutral" },
};

function ErrorRow({ error }) {
  const { t } = useTranslation("accounts");
  const location = joinLabels(error.sheetName, t("preview.row", { number: error.rowNumber }));

  return (
    <ListRow
      leading={<IconSquare isTinted icon="alert-circle" tone="danger" />}
      title={t(`rowErrors.${error.code}`)}
      subtitle={joinLabels(location, error.text)}
    />
  );
}

function StudentRow({ row, account, onPress }) {
  const { t } = useTranslation("accounts");
  const isRenamed = account && account.displayName !== row.displayName;

  return (
    <BadgeRow
      title={isRenamed ? `${account.displayName} → ${row.displayName}` : row.displayName}
      subtitle={formatPositionChange(account, row)}
      badge={{ ...ACTION_BADGES[row.action], label: t(`actions.${row.action}`) }}
      onPress={onPress}
    />
  );
}

/** Flattens `sections` (name to values) into headings and rows, and drops the empty ones. */
function buildItems(sections) {
  return Object.entries(sections)
    .filter(([, values]) => values.length > 0)
    .flatMap(([section, values]) => [
      { key: section, section, type: "heading", count: values.length },
      ...values.map((value, index) => ({
        key: `${section}-${index}`,
        section,
        type: section,
        value,
        isFirst: index === 0,
        isLast: index === values.length - 1,
      })),
    ]);
}

/** The rows that need attention first, then every change. Unchanged students are only counted. */
export function RosterPreviewList({ plan, errors, accountsById, header, onSelectRow }) {
  const { t } = useTranslation("accounts");
  const { choose, confirm, skip, update, create } = plan.rowsByAction;
  const leavers = plan.leaverIds.map((id) => accountsById[id]);
  const items = buildItems({ errors, choose, confirm, skip, update, create, leavers });

  function renderRow({ type, value }) {
    if (type === "errors") return <ErrorRow error={value} />;
    if (type === "leavers") {
      return <ListRow title={value.displayName} subtitle={formatPosition(value)} />;
    }
    return (
      <StudentRow
        row={value}
        account={accountsById[value.accountId]}
        onPress={() => onSelectRow(value.index)}
      />
    );
  }

  function renderItem({ item }) {
    if (item.type === "heading") {
      return (
        <View style={styles.heading}>
          <SectionHeader title={t(`preview.sections.${item.section}`, { count: item.count })} />
        </View>
      );
    }
    return (
      <GroupedItem isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item)}
      </GroupedItem>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={header}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
