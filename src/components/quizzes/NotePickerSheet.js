import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLibrary, useSubjectNotes } from "../../hooks/notes/useNoteQueries";
import { Button } from "../Button";
import { ChipGroup } from "../Chip";
import { EmptyState } from "../EmptyState";
import { ListGroup } from "../ListGroup";
import { OptionRow } from "../ListRow";
import { QueryState } from "../QueryState";
import { Sheet } from "../Sheet";

function SubjectNotes({ subject, selectedId, onSelect }) {
  const { t } = useTranslation("quizzes");
  const query = useSubjectNotes(subject);

  return (
    <QueryState query={query}>
      {(notes) => (
        <>
          <ListGroup role="radiogroup" aria-label={subject}>
            {notes.map((note) => (
              <OptionRow
                key={note.id}
                tone="notes"
                title={note.title}
                subtitle={note.unit}
                isSelected={note.id === selectedId}
                onPress={() => onSelect(note.id)}
              />
            ))}
          </ListGroup>
          {query.hasNextPage && (
            <Button variant="plain" label={t("common:more")} onPress={query.loadMore} />
          )}
        </>
      )}
    </QueryState>
  );
}

function NotePicker({ subjects, selectedNote, onSelect }) {
  const { t } = useTranslation("quizzes");
  const [subject, setSubject] = useState(selectedNote?.subject ?? subjects[0]?.name);

  if (subjects.length === 0) {
    return <EmptyState icon="document-text" tone="notes" title={t("setup.noNotes")} />;
  }
  return (
    <>
      <ChipGroup
        isScrollable
        tone="notes"
        label={t("subject")}
        options={subjects.map(({ name }) => ({ value: name, label: name }))}
        value={subject}
        onChange={setSubject}
      />
      <SubjectNotes subject={subject} selectedId={selectedNote?.id} onSelect={onSelect} />
    </>
  );
}

export function NotePickerSheet({ onClose, ...pickerProps }) {
  const { t } = useTranslation("quizzes");

  return (
    <Sheet title={t("setup.chooseNote")} onClose={onClose}>
      <QueryState query={useLibrary()}>
        {({ subjects }) => <NotePicker subjects={subjects} {...pickerProps} />}
      </QueryState>
    </Sheet>
  );
}
