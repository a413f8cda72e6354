import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useNote } from "../../hooks/notes/useNoteQueries";
import { EmptyState } from "../EmptyState";
import { Column } from "../Layout";
import { QueryPlaceholder } from "../QueryState";
import { Screen } from "../Screen";
import { SkeletonBlock } from "../Skeleton";

const SKELETON_LINE_WIDTHS = ["100%", "94%", "98%", "60%"];

export function NoteSkeleton() {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t("loading")} gap="lg">
      <SkeletonBlock width="56%" height={24} />
      {SKELETON_LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} />
      ))}
      <SkeletonBlock height={132} />
      <SkeletonBlock height={80} />
    </Column>
  );
}

/** Renders the screen `children(note)`, or a screen for the loading, error or deleted state. */
export function NoteLoader({ noteId, children }) {
  const { t } = useTranslation("notes");
  const noteQuery = useNote(noteId);

  if (noteQuery.data === null) {
    return (
      <Screen title={t("note")}>
        <EmptyState
          icon="document"
          tone="neutral"
          title={t("errors.note_not_found")}
          actionLabel={t("library.open")}
          onAction={() => router.dismissTo("/student/study")}
        />
      </Screen>
    );
  }
  if (noteQuery.data === undefined) {
    return (
      <Screen title={t("note")}>
        <QueryPlaceholder query={noteQuery} skeleton={<NoteSkeleton />} />
      </Screen>
    );
  }
  return children(noteQuery.data);
}
