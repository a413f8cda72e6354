import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getSubjectIcon, getSubjectKey } from "../../domain/subjectStyle";
import { useLibrary, useSubjectNotes } from "../../hooks/notes/useNoteQueries";
import { useActiveUploads } from "../../hooks/uploads/useUploads";
import { useSubjectHue } from "../../hooks/useSubjectHue";
import { EmptyState } from "../EmptyState";
import { FloatingButton } from "../FloatingButton";
import { PagedList } from "../PagedList";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { ActiveUploads } from "../uploads/ActiveUploads";
import { NoteCard } from "./NoteCard";
import { NoteMenu } from "./NoteMenu";
import { openUpload } from "./noteRoutes";
import { formatSubjectCounts } from "./SubjectList";

/** The timetable may spell a subject differently from the library, such as "영어 I" and "영어Ⅰ". */
function findSubject(subjects, name) {
  return (
    subjects.find((subject) => subject.name === name) ??
    subjects.find((subject) => getSubjectKey(subject.name) === getSubjectKey(name))
  );
}

function insertUnitHeaders(notes) {
  return notes.flatMap((note, index) =>
    note.unit === notes[index - 1]?.unit
      ? [note]
      : [{ id: `unit-${note.id}`, unitName: note.unit }, note],
  );
}

export function SubjectScreen({ subjectName }) {
  const { t } = useTranslation("notes");
  const subject = findSubject(useLibrary().data?.subjects ?? [], subjectName);
  const name = subject?.name ?? subjectName;
  const hue = useSubjectHue(name);
  const notesQuery = useSubjectNotes(name);
  const notes = notesQuery.data ?? [];
  const uploads = useActiveUploads().filter(
    (upload) =>
      upload.status !== "done" && getSubjectKey(upload.subject ?? "") === getSubjectKey(name),
  );
  const [menu, setMenu] = useState({ note: null, isOpen: false });

  function renderRow({ item }) {
    if (item.unitName) return <SectionHeader title={item.unitName} />;
    return <NoteCard note={item} hue={hue} onMore={() => setMenu({ note: item, isOpen: true })} />;
  }

  return (
    <Screen
      title={name}
      subtitle={subject && formatSubjectCounts(t, subject)}
      isScrollable={false}
      floatingButton={
        notes.length > 0 && (
          <FloatingButton tone="notes" label={t("upload")} onPress={() => openUpload(name)} />
        )
      }
    >
      <PagedList
        query={notesQuery}
        items={insertUnitHeaders(notes)}
        header={uploads.length > 0 ? <ActiveUploads uploads={uploads} /> : undefined}
        getItemType={(item) => (item.unitName ? "unit" : "note")}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon={getSubjectIcon(name)}
            tone={hue}
            title={t("subject.emptyTitle")}
            actionLabel={t("upload")}
            actionIcon="add"
            onAction={() => openUpload(name)}
          />
        }
      />
      {menu.note && (
        <NoteMenu
          note={menu.note}
          visible={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </Screen>
  );
}
