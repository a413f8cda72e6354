import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard } from "react-native";

import { findResumeIndex, isAnswered } from "../../domain/questions";
import { useAnswerDraft } from "../../hooks/quizzes/useAnswerDraft";
import { submitAnswers } from "../../services/quizzes.service";
import { confirmAction } from "../../store/overlay.store";
import { Badge } from "../Badge";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Column, Row } from "../Layout";
import { getPlainText } from "../richText/markdownParser";
import { Screen } from "../Screen";
import { AnswerInput } from "./AnswerInput";
import { QuestionStem } from "./QuestionStem";
import { ReportButton } from "./ReportButton";

const TYPE_ICONS = { mcq: "list", short: "pencil" };

/**
 * Asks `questions` one at a time and queues the answers for `target`, `{quizId}` or
 * `{reviewDate}`. `notice` is shown with the first question.
 */
export function QuestionsScreen({ title, questions, target, draftId, notice, renderBadges }) {
  const { t } = useTranslation("quizzes");
  const scrollRef = useRef(null);
  const { draft, showQuestion, setResponse, deleteDraft } = useAnswerDraft(draftId);
  const index = findResumeIndex(questions, draft);
  const question = questions[index];
  const isLast = index === questions.length - 1;

  function moveBy(offset) {
    const nextQuestion = questions[index + offset];
    Keyboard.dismiss();
    showQuestion(nextQuestion.id);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(getPlainText(nextQuestion.stem));
  }

  async function finishQuestions() {
    const answers = questions.map(({ id }) => ({
      questionId: id,
      response: draft.responses[id] ?? "",
    }));
    const blankAnswers = answers.filter((answer) => !isAnswered(answer.response));
    const isConfirmed =
      blankAnswers.length === 0 ||
      (await confirmAction({
        title: t("question.blankTitle", { count: blankAnswers.length }),
        message: t("question.blankMessage"),
        confirmLabel: t("question.submit"),
        cancelLabel: t("question.keepSolving"),
      }));
    if (!isConfirmed) {
      await showQuestion(blankAnswers[0].questionId);
      return;
    }
    await submitAnswers({ ...target, answers });
    await deleteDraft();
  }

  return (
    <Screen
      title={`${index + 1} / ${questions.length}`}
      subtitle={title}
      tone="notes"
      backKind="close"
      progress={(index + 1) / questions.length}
      actions={<ReportButton questionId={question.id} />}
      scrollRef={scrollRef}
      footer={
        <Row wrap align="stretch">
          <Button
            grow={1}
            variant="outline"
            tone="neutral"
            label={t("common:previous")}
            disabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <Button
            grow={4}
            tone="notes"
            label={isLast ? t("question.submit") : t("common:next")}
            onPress={isLast ? finishQuestions : () => moveBy(1)}
          />
        </Row>
      }
    >
      {index === 0 && notice && <Banner tone="notes" message={notice} />}
      <Row wrap>
        <Badge tone="notes" icon={TYPE_ICONS[question.type]} label={t(`types.${question.type}`)} />
        {renderBadges?.(question)}
      </Row>
      <Column key={question.id} gap="xl">
        <QuestionStem isLarge stem={question.stem} />
        <AnswerInput
          choices={question.choices}
          value={draft.responses[question.id]}
          onChange={(response) => setResponse(question.id, response)}
          onSubmit={isLast ? undefined : () => moveBy(1)}
        />
      </Column>
    </Screen>
  );
}
