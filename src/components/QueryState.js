import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../hooks/useIsOnline";
import { getErrorMessage } from "../i18n/errors";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Column } from "./Layout";
import { Skeleton } from "./Skeleton";

const SLOW_REQUEST_MS = 15_000;

function LoadingState({ skeleton, onRetry }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="md">
      {isSlow && (
        <Banner icon="hourglass" tone="neutral" message={t("states.slow")}>
          <Button isCompact variant="outline" label={t("retry")} onPress={onRetry} />
        </Banner>
      )}
      {skeleton}
    </Column>
  );
}

/** The loading, offline or error state of a TanStack `query` that has no data. */
export function QueryPlaceholder({ query, skeleton = <Skeleton /> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryQuery = () => query.refetch();

  if (query.error?.isNetworkError && !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t("states.offlineTitle")}
        message={t("states.offlineMessage")}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="neutral"
        title={t("states.errorTitle")}
        message={getErrorMessage(query.error)}
        actionLabel={t("retry")}
        actionIcon="refresh"
        onAction={retryQuery}
      />
    );
  }
  return <LoadingState skeleton={skeleton} onRetry={retryQuery} />;
}

/** Renders `children(data)` once `query` has data, cached or fresh, and its placeholder until then. */
export function QueryState({ query, skeleton, children }) {
  if (query.data === undefined) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
