import { useTranslation } from "react-i18next";

import { Banner } from "../src/components/Banner";
import { EmptyState } from "../src/components/EmptyState";
import { Screen } from "../src/components/Screen";
import { UnsentWriteList } from "../src/components/sync/UnsentWriteList";
import { useUnsentWrites } from "../src/hooks/sync/useWrites";
import { useIsOnline } from "../src/hooks/useIsOnline";

export default function UnsentChangesRoute() {
  const { t } = useTranslation("sync");
  const writes = useUnsentWrites();
  const isOnline = useIsOnline();
  const offlineBanner = !isOnline && (
    <Banner icon="cloud-offline" tone="neutral" message={t("offlineMessage")} />
  );

  return (
    <Screen title={t("title")} isScrollable={writes.length === 0}>
      {writes.length === 0 ? (
        <EmptyState icon="cloud-done" tone="success" title={t("empty")} />
      ) : (
        <UnsentWriteList writes={writes} header={offlineBanner} />
      )}
    </Screen>
  );
}
