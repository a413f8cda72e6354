import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useDataExport } from "../../hooks/settings/useProfile";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useTheme } from "../../theme";
import { ListRow } from "../ListRow";

export function DataExportRow() {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { mutate: exportData, isPending } = useDataExport();

  return (
    <ListRow
      icon="download"
      tone="notes"
      title={t("export.title")}
      subtitle={t(isOnline ? "export.description" : "needsConnection")}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.text} /> : undefined}
      aria-busy={isPending}
      disabled={isPending || !isOnline}
      onPress={() => exportData()}
    />
  );
}
