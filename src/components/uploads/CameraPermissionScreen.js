import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { EmptyState } from "../EmptyState";
import { Screen } from "../Screen";

export function CameraPermissionScreen({ permission, onRequest, onClose }) {
  const { t } = useTranslation("uploads");
  const isUndetermined = permission?.status === "undetermined";

  useEffect(() => {
    if (isUndetermined) onRequest();
  }, [isUndetermined, onRequest]);

  async function requestAccess() {
    // Asking first picks up a permission granted in system settings since the screen opened.
    const { granted } = await onRequest();
    if (!granted && !permission.canAskAgain) await Linking.openSettings();
  }

  return (
    <Screen title={t("camera.title")} backKind="close" onBack={onClose}>
      {permission?.status === "denied" && (
        <EmptyState
          icon="camera"
          tone="notes"
          title={t("camera.deniedTitle")}
          message={t("camera.deniedMessage")}
          actionLabel={t("camera.allow")}
          onAction={requestAccess}
        />
      )}
    </Screen>
  );
}
