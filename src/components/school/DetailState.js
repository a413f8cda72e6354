import { useTranslation } from "react-i18next";

import { EmptyState } from "../EmptyState";
import { QueryState } from "../QueryState";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";

/**
 * Renders `children(data)`, which is a Screen, or a Screen named `title` with the query's state.
 * A 404 hides cached data: the record was deleted or is no longer addressed to this user.
 */
export function DetailState({ query, title, children }) {
  const { t } = useTranslation("notices");

  if (query.error?.status === 404) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="trash"
          tone="neutral"
          title={t("unavailable")}
          actionLabel={t("returnToList")}
          onAction={navigateBack}
        />
      </Screen>
    );
  }
  if (query.data === undefined) {
    return (
      <Screen title={title}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return children(query.data);
}
