import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDate } from "../../i18n/format";
import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { IconButton } from "../IconButton";
import { IconSquare } from "../IconSquare";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { ProgressBar } from "../ProgressBar";
import { openNote } from "./noteRoutes";

function ReadingProgress({ note, hue }) {
  const number = note.sectionIndex + 1;
  return (
    <Row style={styles.detail}>
      <ProgressBar value={number / note.sectionCount} tone={hue} height={4} style={styles.grow} />
      <AppText variant="micro" color="textSecondary" isTabular>
        {number}/{note.sectionCount}
      </AppText>
    </Row>
  );
}

/**
 * A list card that opens on press, with a separate `action` button at its end. `leading` is omitted
 * at large text sizes, where the title needs its width.
 */
export function ActionCard({ action, leading, ...rowProps }) {
  const { isLargeText } = useTheme();

  return (
    <ListGroup>
      <Row gap="xs" style={styles.card}>
        <ListRow
          leading={!isLargeText && leading}
          trailing={null}
          style={styles.row}
          {...rowProps}
        />
        <IconButton isPlain {...action} />
      </Row>
    </ListGroup>
  );
}

export function NoteCard({ note, hue, onMore }) {
  const { t } = useTranslation("notes");

  return (
    <ActionCard
      title={note.title}
      subtitle={`${t("sectionCount", { count: note.sectionCount })} · ${formatDate(note.createdAt)}`}
      leading={<IconSquare isTinted icon="document-text" tone={hue} />}
      onPress={() => openNote(note.id)}
      action={{
        icon: "ellipsis-horizontal",
        color: "textSecondary",
        label: t("menu.labelFor", { title: note.title }),
        onPress: onMore,
      }}
    >
      {note.sectionIndex !== null && <ReadingProgress note={note} hue={hue} />}
      {note.isShared && (
        <Row style={styles.detail}>
          <Badge icon="link" label={t("share.badge")} />
        </Row>
      )}
    </ActionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SPACING.xs },
  row: { flex: 1, paddingRight: 0 },
  detail: { marginTop: SPACING.xs },
  grow: { flex: 1 },
});
