import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isAnswered, shuffleChoices } from "../../domain/questions";
import { getErrorMessage } from "../../i18n/errors";
import { submitRetry } from "../../services/quizzes.service";
import { showToast } from "../../store/overlay.store";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { playResultHaptic } from "../haptics";
import { Sheet } from "../Sheet";
import { AnswerExplanation } from "./AnswerExplanation";
import { AnswerInput } from "./AnswerInput";
import { DecisionButtons } from "./DecisionButtons";
import { QuestionStem } from "./QuestionStem";
import { RESULT_APPEARANCES } from "./quizText";

function RetryOutcome({ attempt, onDecide }) {
  const { t } = useTranslation("quizzes");
  const { icon, tone } = RESULT_APPEARANCES[attempt.result];
  const isMastered = attempt.result === "correct" && attempt.notebookStatus === "mastered";
  const outcome = isMastered ? "mastered" : attempt.result;

  return (
    <>
      <Banner
        icon={icon}
        tone={tone}
        title={t(`retry.${outcome}.title`)}
        message={t(`retry.${outcome}.message`)}
      />
      <AnswerExplanation item={attempt} result={attempt.result} />
      {attempt.result === "pending" && (
        <DecisionButtons attemptId={attempt.id} onDecide={onDecide} />
      )}
    </>
  );
}

/** Asks the notebook's `item` again, with its choices reshuffled. */
export function RetrySheet({ item, onClose }) {
  const { t } = useTranslation("quizzes");
  const [choices] = useState(() => item.choices && shuffleChoices(item.choices));
  const [response, setResponse] = useState("");
  const check = useMutation({
    mutationFn: () => submitRetry(item.questionId, response),
    onSuccess: ({ isSent, response: graded }) => {
      if (graded?.items.length > 0) {
        playResultHaptic(graded.items[0].result !== "wrong");
        return;
      }
      showToast(t(isSent ? "errors.question_not_found" : "grading.savedMessage"), "info");
      onClose();
    },
  });
  const attempt = check.data?.response?.items[0];

  return (
    <Sheet
      title={t("notebook.retry")}
      subtitle={item.source.noteTitle}
      isDirty={!attempt && !choices && isAnswered(response)}
      onClose={onClose}
      footer={
        <Button
          tone="notes"
          label={attempt ? t("common:done") : t("retry.check")}
          disabled={!isAnswered(response)}
          isLoading={check.isPending}
          onPress={attempt ? onClose : () => check.mutate()}
        />
      }
    >
      <QuestionStem stem={item.stem} />
      {attempt ? (
        <RetryOutcome attempt={attempt} onDecide={onClose} />
      ) : (
        <AnswerInput choices={choices} value={response} onChange={setResponse} />
      )}
      {check.isError && <Banner tone="danger" message={getErrorMessage(check.error)} />}
    </Sheet>
  );
}
