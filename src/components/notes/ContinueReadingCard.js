import { useTranslation } from "react-i18next";

import { useTone } from "../../theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Column } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { openNote } from "./noteRoutes";

export function ContinueReadingCard({ note }) {
  const { t } = useTranslation("notes");
  const hue = useTone("notes");
  const number = note.sectionIndex + 1;

  return (
    <Card tone="notes" onPress={() => openNote(note.id)}>
      <Column gap="xs">
        <AppText variant="caption" weight="semibold" color={hue.text}>
          {t("library.continueReading")}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {note.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {note.subject} · {t("sectionProgress", { number, total: note.sectionCount })}
        </AppText>
      </Column>
      <ProgressBar
        value={number / note.sectionCount}
        tone="notes"
        height={6}
        trackColor={hue.border}
      />
    </Card>
  );
}
