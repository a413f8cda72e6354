import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { deleteAccount } from "../../services/profile.service";
import { confirmAction, showToast } from "../../store/overlay.store";
import { useCurrentUser } from "../../store/session.store";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { IconSquare } from "../IconSquare";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Screen } from "../Screen";
import { DataExportRow } from "./DataExportRow";
import { SettingsGroup } from "./SettingsGroup";

const DATA_ICONS = {
  notes: "book",
  records: "calendar",
  submissions: "school",
  links: "link",
  signIn: "key",
};

function listDeletedData({ role, accountType }) {
  if (role === "staff") return ["signIn"];
  return Object.keys(DATA_ICONS).filter(
    (name) => name !== "submissions" || accountType === "school",
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation("settings");
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t("deletion.done")),
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });
  if (!user) return null;
  const dataNames = listDeletedData(user);

  async function confirmDeletion() {
    const hasSubmissions = dataNames.includes("submissions");
    const isConfirmed = await confirmAction({
      title: t("deletion.confirmTitle"),
      message: t(hasSubmissions ? "deletion.confirmSubmissions" : "deletion.confirmMessage"),
      confirmLabel: t("deletion.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title={t("deletion.title")}
      footer={
        <Button
          tone="danger"
          label={t("deletion.action")}
          disabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      {!isOnline && <Banner tone="neutral" icon="cloud-offline" message={t("needsConnection")} />}
      <Banner
        tone="exam"
        icon="warning"
        title={t("deletion.warningTitle")}
        message={t(user.role === "staff" ? "deletion.staffWarning" : "deletion.warning")}
      />
      <SettingsGroup title={t("deletion.listTitle")}>
        {dataNames.map((name) => (
          <ListRow
            key={name}
            leading={<IconSquare isTinted icon={DATA_ICONS[name]} tone="neutral" />}
            title={t(`deletion.data.${name}.title`)}
            subtitle={t(`deletion.data.${name}.description`)}
          />
        ))}
      </SettingsGroup>
      {user.role === "student" && (
        <ListGroup>
          <DataExportRow />
        </ListGroup>
      )}
    </Screen>
  );
}
