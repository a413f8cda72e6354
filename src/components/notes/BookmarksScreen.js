import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useBookmarks } from "../../hooks/notes/useNoteQueries";
import { setBookmark } from "../../services/notes.service";
import { showToast } from "../../store/overlay.store";
import { EmptyState } from "../EmptyState";
import { PagedList } from "../PagedList";
import { Screen } from "../Screen";
import { ActionCard } from "./NoteCard";
import { openNote } from "./noteRoutes";
import { SubjectIcon } from "./SubjectIcon";

function BookmarkCard({ bookmark }) {
  const { t } = useTranslation("notes");
  const { note, heading, sectionId } = bookmark;

  async function removeBookmark() {
    await setBookmark(bookmark, false);
    showToast(t("bookmarks.removed"));
  }

  return (
    <ActionCard
      title={heading}
      subtitle={`${note.subject} · ${note.title}`}
      leading={<SubjectIcon subject={note.subject} />}
      onPress={() => openNote(note.id, sectionId)}
      action={{
        icon: "bookmark",
        color: "notes",
        label: t("bookmarks.remove", { heading }),
        onPress: removeBookmark,
      }}
    />
  );
}

export function BookmarksScreen() {
  const { t } = useTranslation("notes");
  const bookmarksQuery = useBookmarks();

  return (
    <Screen title={t("bookmarks.title")} isScrollable={false}>
      <PagedList
        query={bookmarksQuery}
        items={bookmarksQuery.data}
        keyExtractor={({ sectionId }) => sectionId}
        renderItem={({ item }) => <BookmarkCard bookmark={item} />}
        empty={
          <EmptyState
            icon="bookmark"
            tone="notes"
            title={t("bookmarks.emptyTitle")}
            message={t("bookmarks.emptyMessage")}
            actionLabel={t("library.open")}
            onAction={() => router.dismissTo("/student/study")}
          />
        }
      />
    </Screen>
  );
}
