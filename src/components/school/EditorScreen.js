import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCloseScreen } from "../../hooks/school/useCloseScreen";
import { useStaffAction } from "../../hooks/school/useStaffAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { showToast } from "../../store/overlay.store";
import { SPACING } from "../../theme";
import { Button } from "../Button";
import { Screen } from "../Screen";
import { ConnectionBanner } from "./StaffParts";

/** Saves the react-hook-form `form` as the record `id` of `resource`, or as a new one. */
export function EditorScreen({ resource, id, form, createRecord, updateRecord, children }) {
  const { t } = useTranslation(resource);
  const isOnline = useIsOnline();
  const closeScreen = useCloseScreen();
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const [idempotencyKey] = useState(randomUUID);
  const attemptCountRef = useRef(0);

  async function saveRecord(values) {
    if (id) return updateRecord(id, values);
    attemptCountRef.current += 1;
    const record = await createRecord(values, idempotencyKey);
    // A repeated key returns the first attempt's record, without the edits made since.
    if (attemptCountRef.current > 1) await updateRecord(record.id, values);
  }

  const saving = useStaffAction(resource, saveRecord, () => {
    showToast(t(id ? "common:saved" : "editor.created"));
    allowLeave();
    closeScreen();
  });

  return (
    <Screen
      backKind="close"
      title={t(id ? "editor.editTitle" : "editor.createTitle")}
      contentStyle={{ gap: SPACING.lg }}
      footer={
        <Button
          tone="school"
          label={t(id ? "common:save" : "editor.create")}
          disabled={!isOnline}
          isLoading={saving.isPending}
          onPress={form.handleSubmit((values) => saving.mutate(values))}
        />
      }
    >
      <ConnectionBanner />
      {children}
    </Screen>
  );
}
