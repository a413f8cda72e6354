import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useSaveSharedNote, useSharedNote } from "../../hooks/notes/useSharing";
import { useDueSetupRoute } from "../../hooks/onboarding/useDueSetupRoute";
import { getErrorMessage } from "../../i18n/errors";
import { showToast } from "../../store/overlay.store";
import { useCurrentUser } from "../../store/session.store";
import { SPACING } from "../../theme";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Row } from "../Layout";
import { Divider } from "../ListGroup";
import { QueryPlaceholder } from "../QueryState";
import { Screen, useContentPadding } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { NoteSkeleton } from "./NoteLoader";
import { openNote } from "./noteRoutes";
import { AiGeneratedLabel } from "./ReaderToolbar";
import { SectionView } from "./SectionView";

const SectionSeparator = () => <Divider style={styles.separator} />;

function SharedSections({ sections }) {
  const { t } = useTranslation("notes");

  return (
    <FlashList
      data={sections}
      keyExtractor={({ id }) => id}
      contentContainerStyle={useContentPadding()}
      renderItem={({ item, index }) => <SectionView section={item} index={index} />}
      ItemSeparatorComponent={SectionSeparator}
      ListHeaderComponent={
        <Row wrap justify="space-between" style={styles.labels}>
          <Badge tone="notes" icon="eye" label={t("shared.readOnly")} />
          <AiGeneratedLabel />
        </Row>
      }
    />
  );
}

function LibraryButton({ token, libraryNoteId }) {
  const { t } = useTranslation("notes");
  const saving = useSaveSharedNote(token);
  const setupRoute = useDueSetupRoute();

  function saveCopy() {
    saving.mutate(undefined, {
      onSuccess: () => showToast(t("shared.saved")),
      onError: (error) => showToast(getErrorMessage(error), "error"),
    });
  }

  // The library redirects to `setupRoute`, so the copy cannot be opened yet.
  if (libraryNoteId && setupRoute) {
    return (
      <Button
        tone="notes"
        label={t("shared.finishSetup")}
        onPress={() => router.replace(setupRoute)}
      />
    );
  }
  if (libraryNoteId) {
    return (
      <Button
        tone="notes"
        icon="book"
        label={t("shared.openCopy")}
        onPress={() => openNote(libraryNoteId)}
      />
    );
  }
  return (
    <Button
      tone="notes"
      icon="download-outline"
      label={t("shared.save")}
      isLoading={saving.isPending}
      onPress={saveCopy}
    />
  );
}

export function SharedNoteScreen({ token }) {
  const { t } = useTranslation("notes");
  const isStudent = useCurrentUser()?.role === "student";
  const noteQuery = useSharedNote(token);
  const note = noteQuery.data;

  if (noteQuery.error?.code === "note_not_shared") {
    return (
      <Screen title={t("shared.title")} backKind="close">
        <EmptyState
          icon="unlink"
          tone="neutral"
          title={t("errors.note_not_shared")}
          message={t("shared.askAgain")}
          actionLabel={t("common:confirm")}
          onAction={navigateBack}
        />
      </Screen>
    );
  }
  if (note === undefined) {
    return (
      <Screen title={t("shared.title")} backKind="close">
        <QueryPlaceholder query={noteQuery} skeleton={<NoteSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      title={note.title}
      subtitle={`${note.subject} · ${note.unit}`}
      backKind="close"
      isScrollable={false}
      footer={isStudent && <LibraryButton token={token} libraryNoteId={note.libraryNoteId} />}
    >
      <SharedSections sections={note.sections} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  labels: { marginBottom: SPACING.sm },
  separator: { marginTop: SPACING.xl, marginBottom: SPACING.md },
});
