import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { getSubjectIcon } from "../../domain/subjectStyle";
import { useSubjectHue } from "../../hooks/useSubjectHue";
import { buildDismissUploadWrite } from "../../services/uploads.service";
import { enqueueWrite } from "../../services/writeQueue";
import { Button } from "../Button";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { Screen } from "../Screen";
import { SkippedPages } from "./SkippedPages";
import { UploadHero } from "./UploadHero";
import { formatUploadName, UPLOAD_STATUS_MARKS } from "./uploadText";

function NoteRow({ note }) {
  return (
    <ListRow
      icon={getSubjectIcon(note.subject)}
      tone={useSubjectHue(note.subject)}
      title={note.title}
      subtitle={`${note.subject} · ${note.unit}`}
      onPress={() => router.push(`/student/notes/${note.id}`)}
    />
  );
}

export function UploadResultScreen({ upload, progress }) {
  const { t } = useTranslation("uploads");
  const { id, notes, skippedPages, isPreparingQuestions } = upload;
  // The list is empty when the student has deleted the notes since.
  const [firstNote] = notes;

  // Once seen, the result leaves the Study tab.
  useEffect(() => {
    enqueueWrite(buildDismissUploadWrite(id));
  }, [id]);

  return (
    <Screen
      title={t("result.title")}
      subtitle={formatUploadName(progress)}
      backKind="close"
      footer={
        firstNote && (
          <Button
            tone="notes"
            icon="book"
            label={t("result.open")}
            onPress={() => router.replace(`/student/notes/${firstNote.id}`)}
          />
        )
      }
    >
      <UploadHero
        {...UPLOAD_STATUS_MARKS.done}
        title={t("result.heading", { count: notes.length })}
        message={t(isPreparingQuestions ? "result.preparingQuestions" : "result.message")}
      />
      {firstNote && (
        <ListGroup>
          {notes.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
        </ListGroup>
      )}
      <SkippedPages pages={skippedPages} />
    </Screen>
  );
}
