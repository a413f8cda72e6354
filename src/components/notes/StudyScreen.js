import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useLibrary } from "../../hooks/notes/useNoteQueries";
import { useActiveUploads } from "../../hooks/uploads/useUploads";
import { FloatingButton } from "../FloatingButton";
import { IconButton } from "../IconButton";
import { QueryState } from "../QueryState";
import { UnfinishedQuizCard } from "../quizzes/UnfinishedQuizCard";
import { WeakStandardsTile } from "../quizzes/WeakStandardsTile";
import { WrongAnswersTile } from "../quizzes/WrongAnswersTile";
import { ReviewCard } from "../reviews/ReviewCard";
import { Screen } from "../Screen";
import { TileRow } from "../Tile";
import { TutorCard, TutorTile } from "../tutor/TutorTile";
import { ActiveUploads } from "../uploads/ActiveUploads";
import { ContinueReadingCard } from "./ContinueReadingCard";
import { openUpload } from "./noteRoutes";
import { SubjectList } from "./SubjectList";

function formatLibraryCounts(t, subjects) {
  const noteCount = subjects.reduce((sum, subject) => sum + subject.noteCount, 0);
  return `${t("noteCount", { count: noteCount })} · ${t("subjectCount", { count: subjects.length })}`;
}

function StudyProgress() {
  return (
    <>
      <UnfinishedQuizCard />
      <TileRow>
        <WrongAnswersTile />
        <WeakStandardsTile />
        <TutorTile />
      </TileRow>
      <ReviewCard />
    </>
  );
}

export function StudyScreen() {
  const { t } = useTranslation("notes");
  const queryClient = useQueryClient();
  const libraryQuery = useLibrary();
  const uploads = useActiveUploads();
  const { subjects, lastReadNote } = libraryQuery.data ?? {};
  const isEmpty = subjects?.length === 0;

  return (
    <Screen
      title={t("common:tabs.study")}
      subtitle={subjects?.length > 0 && formatLibraryCounts(t, subjects)}
      icon="book"
      tone="notes"
      actions={
        <>
          <IconButton
            icon="search"
            label={t("search.title")}
            onPress={() => router.push("/student/search")}
          />
          <IconButton
            icon="bookmark-outline"
            label={t("bookmarks.title")}
            onPress={() => router.push("/student/bookmarks")}
          />
        </>
      }
      floatingButton={
        !isEmpty && <FloatingButton tone="notes" label={t("upload")} onPress={() => openUpload()} />
      }
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
    >
      <ActiveUploads uploads={uploads} />
      {lastReadNote && <ContinueReadingCard note={lastReadNote} />}
      {subjects?.length > 0 && <StudyProgress />}
      <QueryState query={libraryQuery}>{() => <SubjectList subjects={subjects} />}</QueryState>
      {isEmpty && <TutorCard />}
    </Screen>
  );
}
