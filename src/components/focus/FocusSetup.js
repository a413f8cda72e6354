import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../device/AdapterContext";
import { useFocusLock } from "../../hooks/focus/useFocusLock";
import { startFocusSession } from "../../services/focusTimer";
import { setUserValue, useUserValue } from "../../store/userValues.store";
import { SPACING } from "../../theme";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { QueryState } from "../QueryState";
import { Skeleton } from "../Skeleton";
import { DurationPicker } from "./DurationPicker";
import { FocusPermissionBanner } from "./FocusPermissionBanner";

const DURATION_KEY = "focus.plannedMin";
const DEFAULT_MINUTES = 50;

function BlockedAppsRow({ selectionCount, onChange }) {
  const { t } = useTranslation("focus");
  const { AppPicker } = useAdapters().focusLock;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function closePicker() {
    setIsPickerOpen(false);
    onChange();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="apps"
          title={t("apps.title")}
          subtitle={
            selectionCount > 0 ? t("apps.chosen", { count: selectionCount }) : t("apps.none")
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && <AppPicker onClose={closePicker} />}
    </>
  );
}

export function FocusSetup() {
  const { t } = useTranslation("focus");
  const minutes = useUserValue(DURATION_KEY) ?? DEFAULT_MINUTES;
  const lockQuery = useFocusLock();
  const refreshLock = () => lockQuery.refetch();
  const start = useMutation({ mutationFn: () => startFocusSession(minutes), onError: refreshLock });

  return (
    <Card style={styles.card}>
      <DurationPicker minutes={minutes} onChange={(value) => setUserValue(DURATION_KEY, value)} />
      <QueryState query={lockQuery} skeleton={<Skeleton rowCount={1} />}>
        {({ permissionStatus, selectionCount }) =>
          permissionStatus === "granted" ? (
            <BlockedAppsRow selectionCount={selectionCount} onChange={refreshLock} />
          ) : (
            <FocusPermissionBanner status={permissionStatus} onChange={refreshLock} />
          )
        }
      </QueryState>
      {start.isError && <Banner tone="danger" message={t("startFailed")} />}
      <Button
        icon="play"
        label={t("start")}
        disabled={!lockQuery.data?.selectionCount}
        isLoading={start.isPending}
        onPress={() => start.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: 20 },
});
