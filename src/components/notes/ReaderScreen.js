import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, StyleSheet } from "react-native";

import { usePrefetchSubjectNotes } from "../../hooks/notes/useNoteQueries";
import { useReadingPosition } from "../../hooks/notes/useReadingPosition";
import { useSentenceSelection } from "../../hooks/notes/useSentenceSelection";
import { setUserValue, useUserValue } from "../../store/userValues.store";
import { GUTTER, SPACING, useTheme, useTone } from "../../theme";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { ContentsSheet } from "./ContentsSheet";
import { NoteMenu } from "./NoteMenu";
import { PagingFooter, SelectionFooter, StudyFooter } from "./ReaderFooters";
import { ReaderSection } from "./ReaderSection";
import { ReaderToolbar } from "./ReaderToolbar";
import { SectionList } from "./SectionList";
import { ShareSheet } from "./ShareSheet";

const READING_MODE_KEY = "notes.isReadingMode";
const READING_MODE_SCALE = 1.25;

function ReadingModeButton({ isOn, onPress }) {
  const { t } = useTranslation("notes");
  const hue = useTone("notes");

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon="text"
      color={isOn ? "onSolid" : "text"}
      label={t("reader.readingMode")}
      style={isOn && { backgroundColor: hue.solid }}
      onPress={onPress}
    />
  );
}

export function ReaderScreen({ note, linkedSectionId }) {
  const { t } = useTranslation("notes");
  const { target, index, reportLocation, jumpTo } = useReadingPosition(note, linkedSectionId);
  const sentenceSelection = useSentenceSelection();
  const isReadingMode = useUserValue(READING_MODE_KEY) ?? false;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openShareSheet = () => setOpenSheet("share");
  // At large text sizes a second header button would leave no room for the title.
  const isShareInMenu = useTheme().isLargeText;
  const sectionCount = note.sections.length;
  usePrefetchSubjectNotes(note.subject);

  function showSection(sectionIndex) {
    sentenceSelection.clearSelection();
    jumpTo(sectionIndex);
    AccessibilityInfo.announceForAccessibility(note.sections[sectionIndex].heading);
  }

  function toggleReadingMode() {
    showSection(index);
    setUserValue(READING_MODE_KEY, !isReadingMode);
  }

  function renderSection(sectionIndex) {
    return (
      <ReaderSection
        note={note}
        index={sectionIndex}
        scale={isReadingMode ? READING_MODE_SCALE : 1}
        sentenceSelection={sentenceSelection}
      />
    );
  }

  function renderFooter() {
    const selectionFooter = sentenceSelection.selection && (
      <SelectionFooter noteId={note.id} sentenceSelection={sentenceSelection} />
    );
    if (!isReadingMode) return selectionFooter ?? <StudyFooter noteId={note.id} />;
    // The paging buttons stay, so that a stray tap on a sentence does not replace "Next".
    return (
      <>
        {selectionFooter}
        <PagingFooter
          noteId={note.id}
          index={index}
          sectionCount={sectionCount}
          onChange={showSection}
        />
      </>
    );
  }

  return (
    <Screen
      title={note.title}
      subtitle={`${note.subject} · ${note.unit}`}
      tone="notes"
      progress={(index + 1) / sectionCount}
      isScrollable={false}
      footer={renderFooter()}
      actions={
        <>
          <ReadingModeButton isOn={isReadingMode} onPress={toggleReadingMode} />
          {!isShareInMenu && (
            <IconButton icon="share-outline" label={t("share.title")} onPress={openShareSheet} />
          )}
        </>
      }
    >
      <ReaderToolbar
        index={index}
        sectionCount={sectionCount}
        onOpenContents={() => setOpenSheet("contents")}
        onOpenMenu={() => setOpenSheet("menu")}
      />
      {isReadingMode ? (
        <ScrollView key={index} contentContainerStyle={styles.page}>
          {renderSection(index)}
        </ScrollView>
      ) : (
        <SectionList
          key={target.key}
          sections={note.sections}
          target={target}
          renderSection={renderSection}
          onLocationChange={reportLocation}
          footer={
            <AppText variant="caption" color="textSecondary" align="center" style={styles.notice}>
              {t("reader.aiNotice")}
            </AppText>
          }
        />
      )}
      {openSheet === "contents" && (
        <ContentsSheet
          note={note}
          currentIndex={index}
          onSelect={showSection}
          onClose={closeSheet}
        />
      )}
      {openSheet === "share" && <ShareSheet note={note} onClose={closeSheet} />}
      <NoteMenu
        note={note}
        visible={openSheet === "menu"}
        onClose={closeSheet}
        onShare={isShareInMenu ? openShareSheet : undefined}
        onDeleted={navigateBack}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: GUTTER, paddingTop: SPACING.md },
  notice: { padding: SPACING.xl },
});
