import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useNote } from "../../hooks/notes/useNoteQueries";
import { useProgress } from "../../hooks/quizzes/useQuizQueries";
import { useStartQuiz } from "../../hooks/quizzes/useStartQuiz";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createQuiz } from "../../services/quizzes.service";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ListGroup } from "../ListGroup";
import { OptionRow } from "../ListRow";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { NotePickerSheet } from "./NotePickerSheet";
import { DEFAULT_QUESTION_COUNT, QuestionCountPicker } from "./QuestionCountPicker";
import { getQuizRoute } from "./quizRoutes";
import { UnfinishedQuizCard } from "./UnfinishedQuizCard";

const replaceWithQuiz = (quiz) => router.replace(getQuizRoute(quiz.id));

function describeWeakStandards(t, count) {
  if (count === undefined) return undefined;
  return count > 0 ? t("standards.weakCount", { count }) : t("standards.noneWeak");
}

export function QuizSetupScreen({ initialNoteId, isInitiallyWeakOnly }) {
  const { t } = useTranslation("quizzes");
  const isOnline = useIsOnline();
  const [noteId, setNoteId] = useState(initialNoteId);
  const [isWeakOnly, setIsWeakOnly] = useState(isInitiallyWeakOnly);
  const [questionCount, setQuestionCount] = useState(DEFAULT_QUESTION_COUNT);
  const [isPickingNote, setIsPickingNote] = useState(false);
  const note = useNote(noteId).data;
  const weakStandardCount = useProgress().data?.weakStandardCount;
  const start = useStartQuiz(createQuiz, replaceWithQuiz);
  const hasScope = isWeakOnly ? weakStandardCount !== 0 : noteId !== undefined;

  function selectNote(selectedId) {
    setNoteId(selectedId);
    setIsWeakOnly(false);
    setIsPickingNote(false);
  }

  return (
    <Screen
      title={t("setup.title")}
      footer={
        <Button
          tone="notes"
          icon="play"
          label={t("setup.start")}
          disabled={!hasScope || !isOnline}
          isLoading={start.isPending}
          onPress={() =>
            start.mutate({ questionCount, ...(isWeakOnly ? { weakOnly: true } : { noteId }) })
          }
        />
      }
    >
      {!isOnline && <Banner icon="cloud-offline" tone="neutral" message={t("setup.offline")} />}
      <UnfinishedQuizCard
        matchesQuiz={(quiz) => (isWeakOnly ? quiz.kind === "weak" : quiz.noteId === noteId)}
        onOpen={replaceWithQuiz}
      />
      <SectionHeader
        title={t("setup.scope")}
        actionLabel={noteId && t("setup.changeNote")}
        onAction={() => setIsPickingNote(true)}
      />
      <ListGroup role="radiogroup" aria-label={t("setup.scope")}>
        <OptionRow
          icon="document-text"
          tone="notes"
          title={note?.title ?? t(noteId ? "setup.thisNote" : "setup.chooseNote")}
          subtitle={note && `${note.subject} · ${note.unit}`}
          isSelected={!isWeakOnly && noteId !== undefined}
          onPress={() => (noteId ? setIsWeakOnly(false) : setIsPickingNote(true))}
        />
        <OptionRow
          icon="stats-chart"
          tone="timetable"
          title={t("kinds.weak")}
          subtitle={describeWeakStandards(t, weakStandardCount)}
          isSelected={isWeakOnly}
          onPress={() => setIsWeakOnly(true)}
        />
      </ListGroup>
      <SectionHeader title={t("setup.count")} />
      <QuestionCountPicker value={questionCount} onChange={setQuestionCount} />
      {isPickingNote && (
        <NotePickerSheet
          selectedNote={note}
          onSelect={selectNote}
          onClose={() => setIsPickingNote(false)}
        />
      )}
    </Screen>
  );
}
