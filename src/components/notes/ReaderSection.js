import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatPageRanges } from "../../domain/reading";
import { setBookmark } from "../../services/notes.service";
import { SPACING, TOUCH_TARGET } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { playSelectionHaptic } from "../haptics";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { Touchable } from "../Touchable";
import { openSectionEditor, openSourcePages, openTutor } from "./noteRoutes";
import { SectionView } from "./SectionView";

function SourcePageChip({ noteId, pageNumbers }) {
  const { t } = useTranslation("notes");
  const label = t("pages.chip", {
    pages: formatPageRanges(pageNumbers),
    count: pageNumbers.length,
  });

  return (
    <Touchable
      aria-label={t("pages.open", { label })}
      style={styles.chip}
      onPress={() => openSourcePages(noteId, pageNumbers[0])}
    >
      <Badge icon="document-outline" label={label} style={styles.badge} />
    </Touchable>
  );
}

function BookmarkButton({ note, section }) {
  const { t } = useTranslation("notes");
  const { id: sectionId, heading } = section;
  const isBookmarked = note.bookmarkedSectionIds.includes(sectionId);

  function toggleBookmark() {
    playSelectionHaptic();
    setBookmark({ sectionId, heading, note }, !isBookmarked);
  }

  return (
    <IconButton
      isPlain
      role="checkbox"
      aria-checked={isBookmarked}
      icon={isBookmarked ? "bookmark" : "bookmark-outline"}
      color={isBookmarked ? "notes" : "textSecondary"}
      label={t("bookmarks.toggle", { heading })}
      onPress={toggleBookmark}
      style={styles.edge}
    />
  );
}

function SectionFooter({ note, section }) {
  const { t } = useTranslation("notes");
  const { heading, body, standardCodes } = section;
  const statement = note.standardStatements[standardCodes[0]];

  return (
    <Row gap="xs" justify="flex-end" style={styles.footer}>
      {Boolean(statement) && (
        <Row grow gap="xs">
          <Icon name="flag-outline" size={14} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {statement}
          </AppText>
        </Row>
      )}
      <IconButton
        isPlain
        icon="chatbubble-ellipses-outline"
        color="textSecondary"
        label={t("reader.askTutorAbout", { heading })}
        onPress={() => openTutor(note.id, `${heading}\n${body}`)}
      />
      <IconButton
        isPlain
        icon="create-outline"
        color="textSecondary"
        label={t("correct.labelFor", { heading })}
        onPress={() => openSectionEditor(note.id, section.id)}
        style={styles.edge}
      />
    </Row>
  );
}

/** A section of the student's own note, with its page chip, bookmark and actions. */
export function ReaderSection({ note, index, ...props }) {
  const section = note.sections[index];
  const hasSourcePages = note.uploadId !== null && section.sourcePages.length > 0;
  const tools = (
    <Row gap="xs">
      {hasSourcePages && <SourcePageChip noteId={note.id} pageNumbers={section.sourcePages} />}
      <BookmarkButton note={note} section={section} />
    </Row>
  );

  return (
    <SectionView section={section} index={index} tools={tools} {...props}>
      <SectionFooter note={note} section={section} />
    </SectionView>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: TOUCH_TARGET, maxWidth: 160, justifyContent: "center" },
  badge: { alignSelf: "center" },
  edge: { marginRight: -SPACING.sm },
  footer: { marginTop: -SPACING.sm },
});
