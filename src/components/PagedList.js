import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACING, useTheme } from "../theme";
import { Button } from "./Button";
import { QueryPlaceholder } from "./QueryState";
import { useContentPadding } from "./Screen";
import { useRefreshControl } from "./useRefreshControl";

const getItemId = (item) => String(item.id);

function ItemSeparator() {
  return <View style={styles.separator} />;
}

function NextPageFooter({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t("loading")}
        color={colors.textSecondary}
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        variant="plain"
        icon="refresh"
        label={t("retry")}
        onPress={() => query.fetchNextPage()}
      />
    );
  }
  return null;
}

/**
 * A virtualised list of `items` with the states, pull to refresh and next-page loading of `query`.
 * It is the only child of a Screen with `isScrollable={false}`. `header` and `empty` are elements.
 */
export function PagedList({ query, items = query.data, header, empty, skeleton, ...props }) {
  const { isLargeText } = useTheme();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const isLoaded = query.data !== undefined;

  return (
    <FlashList
      data={items ?? []}
      keyExtractor={getItemId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      onEndReached={query.loadMore}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        isLoaded ? (
          <View style={!header && !isLargeText && styles.empty}>{empty}</View>
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  empty: { marginTop: 120 },
  separator: { height: 10 },
  footer: { padding: SPACING.lg },
});
