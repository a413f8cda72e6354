import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { useDeviceQuery } from "../../hooks/useDeviceQuery";
import { getErrorMessage } from "../../i18n/errors";
import { showToast } from "../../store/overlay.store";
import { RADIUS } from "../../theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ListGroup } from "../ListGroup";
import { OptionRow } from "../ListRow";
import { QueryState } from "../QueryState";
import { SearchField } from "../SearchField";
import { Sheet } from "../Sheet";

const NAME_COLLATOR = new Intl.Collator();

function AppOptions({ apps, selectedIds, onChange }) {
  const { t } = useTranslation("focus");
  const [searchText, setSearchText] = useState("");
  const matchingApps = apps
    .filter((app) => app.name.toLowerCase().includes(searchText.trim().toLowerCase()))
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));

  function toggleApp({ id }) {
    onChange(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );
  }

  return (
    <>
      <SearchField label={t("apps.search")} value={searchText} onChangeText={setSearchText} />
      {matchingApps.length === 0 ? (
        <AppText color="textSecondary" align="center">
          {t("apps.noMatch")}
        </AppText>
      ) : (
        <ListGroup>
          {matchingApps.map((app) => (
            <OptionRow
              key={app.id}
              role="checkbox"
              title={app.name}
              leading={<Image aria-hidden source={{ uri: app.iconUri }} style={styles.icon} />}
              isSelected={selectedIds.includes(app.id)}
              onPress={() => toggleApp(app)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

/** The app picker for Android, which has no system one. `appCatalog` lists and stores the apps. */
export function AppListPicker({ appCatalog, onClose }) {
  const { t } = useTranslation("focus");
  const appsQuery = useDeviceQuery("apps", () => appCatalog.listApps());
  const savedIdsQuery = useDeviceQuery("selectedAppIds", () => appCatalog.getSelectedAppIds());
  const [editedIds, setEditedIds] = useState(null);
  const selectedIds = editedIds ?? savedIdsQuery.data ?? [];
  const save = useMutation({
    mutationFn: () => appCatalog.setSelectedAppIds(selectedIds),
    onSuccess: onClose,
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });

  return (
    <Sheet
      title={t("apps.title")}
      subtitle={t("apps.protected")}
      isDirty={editedIds !== null}
      onClose={onClose}
      footer={
        <Button
          label={t("common:done")}
          disabled={!savedIdsQuery.data}
          onPress={() => save.mutate()}
        />
      }
    >
      <QueryState query={appsQuery}>
        {(apps) => <AppOptions apps={apps} selectedIds={selectedIds} onChange={setEditedIds} />}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  icon: { width: 36, height: 36, borderRadius: RADIUS.iconSquare },
});
