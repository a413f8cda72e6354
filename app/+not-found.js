import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../src/components/EmptyState";
import { Screen } from "../src/components/Screen";

export default function NotFoundRoute() {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t("states.notFoundTitle")}
        actionLabel={t("states.goHome")}
        onAction={() => router.replace("/")}
      />
    </Screen>
  );
}
