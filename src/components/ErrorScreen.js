import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getAdapters } from "../device/adapterRegistry";
import { createStylesHook } from "../theme";
import { EmptyState } from "./EmptyState";

/** The route error boundary's screen. It needs no provider, since a provider may be what failed. */
export function ErrorScreen({ error, retry }) {
  const styles = useStyles();
  const { t } = useTranslation();

  useEffect(() => {
    getAdapters().crashReports.reportError(error);
  }, [error]);

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct"
        title={t("states.crashTitle")}
        message={t("states.crashMessage")}
        actionLabel={t("retry")}
        actionIcon="refresh"
        onAction={retry}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
