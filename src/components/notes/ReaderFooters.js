import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { showToast } from "../../store/overlay.store";
import { useTheme } from "../../theme";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { openQuizSetup, openTutor } from "./noteRoutes";

/** Shrinks to its icon at large text sizes, where a second row of buttons would hide the note. */
function SecondaryButton({ icon, label, tone, onPress }) {
  if (useTheme().isLargeText) {
    return <IconButton icon={icon} label={label} color={tone} onPress={onPress} />;
  }
  return <Button grow variant="outline" icon={icon} label={label} tone={tone} onPress={onPress} />;
}

function QuizButton({ noteId }) {
  const { t } = useTranslation("notes");
  return (
    <Button
      grow
      tone="notes"
      icon="create"
      label={t("reader.takeQuiz")}
      onPress={() => openQuizSetup(noteId)}
    />
  );
}

export function StudyFooter({ noteId }) {
  const { t } = useTranslation("notes");

  return (
    <Row wrap>
      <SecondaryButton
        tone="tutor"
        icon="chatbubble-ellipses"
        label={t("reader.askTutor")}
        onPress={() => openTutor(noteId)}
      />
      <QuizButton noteId={noteId} />
    </Row>
  );
}

export function PagingFooter({ noteId, index, sectionCount, onChange }) {
  const { t } = useTranslation();

  return (
    <Row wrap>
      <Button
        grow
        variant="outline"
        tone="neutral"
        label={t("previous")}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      {index === sectionCount - 1 ? (
        <QuizButton noteId={noteId} />
      ) : (
        <Button grow={3} tone="notes" label={t("next")} onPress={() => onChange(index + 1)} />
      )}
    </Row>
  );
}

export function SelectionFooter({ noteId, sentenceSelection }) {
  const { t } = useTranslation("notes");
  const { getSelectedText, clearSelection } = sentenceSelection;

  async function copySelection() {
    await Clipboard.setStringAsync(getSelectedText());
    clearSelection();
    showToast(t("reader.copied"));
  }

  function askTutor() {
    openTutor(noteId, getSelectedText());
    clearSelection();
  }

  return (
    <Row wrap>
      <IconButton icon="close" label={t("reader.clearSelection")} onPress={clearSelection} />
      <SecondaryButton
        tone="neutral"
        icon="copy-outline"
        label={t("reader.copy")}
        onPress={copySelection}
      />
      <Button grow={2} tone="tutor" label={t("reader.askTutor")} onPress={askTutor} />
    </Row>
  );
}
