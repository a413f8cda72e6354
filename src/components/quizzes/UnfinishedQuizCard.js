import { useTranslation } from "react-i18next";

import { useAnswerDraft } from "../../hooks/quizzes/useAnswerDraft";
import { useUnfinishedQuizzes } from "../../hooks/quizzes/useQuizQueries";
import { discardQuiz } from "../../services/quizzes.service";
import { confirmAction } from "../../store/overlay.store";
import { IconSquare } from "../IconSquare";
import { ActionCard } from "../notes/NoteCard";
import { openQuiz } from "./quizRoutes";
import { formatQuizTitle } from "./quizText";

function ResumeCard({ quiz, onOpen }) {
  const { t } = useTranslation("quizzes");
  const { deleteDraft } = useAnswerDraft(quiz.id);

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: t("unfinished.discardTitle"),
      message: t("unfinished.discardMessage"),
      confirmLabel: t("unfinished.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardQuiz(quiz.id);
      await deleteDraft();
    }
  }

  return (
    <ActionCard
      leading={<IconSquare icon="play" tone="notes" />}
      title={t("unfinished.title")}
      subtitle={formatQuizTitle(quiz)}
      onPress={() => onOpen(quiz)}
      action={{
        icon: "close",
        color: "textSecondary",
        label: t("unfinished.discard"),
        onPress: confirmDiscard,
      }}
    />
  );
}

/** The latest unfinished quiz that `matchesQuiz` accepts, or nothing. */
export function UnfinishedQuizCard({ matchesQuiz = () => true, onOpen = openQuiz }) {
  const quiz = useUnfinishedQuizzes().data?.find(matchesQuiz);
  return quiz ? <ResumeCard quiz={quiz} onOpen={onOpen} /> : null;
}
