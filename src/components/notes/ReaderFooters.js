import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { showToast } from "../../store/overlay.store";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { openQuizSetup, openTutor } from "./noteRoutes";

function AskTutorButton(props) {
  const { t } = useTranslation("notes");
  return (
    <Button grow tone="tutor" icon="chatbubble-ellipses" label={t("reader.askTutor")} {...props} />
  );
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
  return (
    <Row wrap>
      <AskTutorButton variant="outline" onPress={() => openTutor(noteId)} />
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
      <Button variant="outline" tone="neutral" label={t("reader.copy")} onPress={copySelection} />
      <AskTutorButton onPress={askTutor} />
    </Row>
  );
}
