import { useState } from "react";
import { useTranslation } from "react-i18next";

import { deleteLocalPosition } from "../../hooks/notes/useReadingPosition";
import { deleteNote } from "../../services/notes.service";
import { confirmAction, showToast } from "../../store/overlay.store";
import { ActionSheet } from "../ActionSheet";
import { MoveNoteSheet, RenameNoteSheet } from "./NoteLabelSheets";

/**
 * Rename, move and delete, and share if `onShare` is given. Keep it mounted after it closes, since
 * it opens further sheets.
 */
export function NoteMenu({ note, visible, onClose, onShare, onDeleted }) {
  const { t } = useTranslation("notes");
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("delete.title"),
      message: t("delete.message", { title: note.title }),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await Promise.all([deleteLocalPosition(note.id), deleteNote(note)]);
    showToast(t("delete.done"));
    onDeleted?.();
  }

  const actions = [
    onShare && { label: t("share.title"), icon: "share-outline", tone: "notes", onPress: onShare },
    {
      label: t("rename.title"),
      icon: "text",
      tone: "notes",
      onPress: () => setOpenSheet("rename"),
    },
    { label: t("move.title"), icon: "folder", tone: "notes", onPress: () => setOpenSheet("move") },
    { label: t("delete.action"), icon: "trash", tone: "danger", onPress: confirmDeletion },
  ].filter(Boolean);

  return (
    <>
      <ActionSheet title={note.title} visible={visible} actions={actions} onClose={onClose} />
      {openSheet === "rename" && <RenameNoteSheet note={note} onClose={closeSheet} />}
      {openSheet === "move" && <MoveNoteSheet note={note} onClose={closeSheet} />}
    </>
  );
}
