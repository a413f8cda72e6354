import { useTranslation } from "react-i18next";

import { decideAttempt } from "../../services/quizzes.service";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Column, Row } from "../Layout";
import { RESULT_APPEARANCES } from "./quizText";

/** Lets the student grade a pending short answer against the model answer. */
export function DecisionButtons({ attemptId, onDecide }) {
  const { t } = useTranslation("quizzes");

  async function saveDecision(result) {
    await decideAttempt(attemptId, result === "correct");
    onDecide?.();
  }

  return (
    <Column gap="sm">
      <AppText weight="semibold">{t("results.decidePrompt")}</AppText>
      <Row wrap>
        {["correct", "wrong"].map((result) => (
          <Button
            key={result}
            grow
            isCompact
            variant="tinted"
            tone={RESULT_APPEARANCES[result].tone}
            icon={RESULT_APPEARANCES[result].mark}
            label={t(`results.decide.${result}`)}
            onPress={() => saveDecision(result)}
          />
        ))}
      </Row>
    </Column>
  );
}
