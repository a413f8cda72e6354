import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCloseScreen } from "../../hooks/school/useCloseScreen";
import { useStaffAction } from "../../hooks/school/useStaffAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { confirmAction, showToast } from "../../store/overlay.store";
import { useCurrentUser } from "../../store/session.store";
import { ActionSheet } from "../ActionSheet";
import { Banner } from "../Banner";
import { FloatingButton } from "../FloatingButton";
import { IconButton } from "../IconButton";
import { Screen } from "../Screen";
import { SettingsButton } from "../settings/SettingsButton";

/** The tab of `resource` ("notices", "assessments" or "clubs"); `children` is its PagedList. */
export function StaffTabScreen({ resource, icon, children }) {
  const { t } = useTranslation(resource);
  const user = useCurrentUser();

  return (
    <Screen
      isScrollable={false}
      icon={icon}
      tone="school"
      title={t(`common:tabs.${resource}`)}
      subtitle={user?.schoolName}
      actions={<SettingsButton />}
      floatingButton={
        <FloatingButton
          tone="school"
          label={t("editor.createTitle")}
          onPress={() => router.push(`/staff/${resource}/new`)}
        />
      }
    >
      {children}
    </Screen>
  );
}

export function ConnectionBanner() {
  const { t } = useTranslation("notices");
  if (useIsOnline()) return null;
  return <Banner icon="cloud-offline" tone="neutral" message={t("needsConnection")} />;
}

/** A header button whose sheet edits or deletes the record `id` of `resource`. */
export function RecordMenu({ resource, id, title, deleteRecord, extraActions = [] }) {
  const { t } = useTranslation(resource);
  const [isOpen, setIsOpen] = useState(false);
  const closeScreen = useCloseScreen();
  const deletion = useStaffAction(resource, deleteRecord, () => {
    showToast(t("deletion.done"));
    closeScreen();
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("deletion.title"),
      message: t("deletion.message"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  const actions = [
    {
      label: t("common:edit"),
      icon: "create",
      tone: "school",
      onPress: () => router.push(`/staff/${resource}/${id}/edit`),
    },
    ...extraActions,
    { label: t("common:delete"), icon: "trash", tone: "danger", onPress: confirmDeletion },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common:more")}
        disabled={deletion.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
