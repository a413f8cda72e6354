import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isAnswered } from "../../domain/questions";
import { RADIUS, SPACING, useTheme, useTone } from "../../theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { openNote } from "../notes/noteRoutes";
import { RichText } from "../richText/RichText";
import { openQuestionTutor } from "./quizRoutes";
import { RESULT_APPEARANCES } from "./quizText";
import { ReportButton } from "./ReportButton";

const MAX_INLINE_ANSWER_LENGTH = 24;

function AnswerLine({ label, result, text, isMarkdown, isStacked }) {
  const { icon, tone } = RESULT_APPEARANCES[result];
  const hue = useTone(tone);
  const Container = isStacked ? Column : Row;

  return (
    <Container gap={isStacked ? "xs" : "sm"} style={[styles.line, { backgroundColor: hue.tint }]}>
      <Row gap="xs" style={styles.label}>
        <Icon name={icon} size={16} color={hue.accent} />
        <AppText variant="caption" weight="semibold" color={hue.text}>
          {label}
        </AppText>
      </Row>
      <Column grow={!isStacked}>
        {isMarkdown ? (
          <RichText isInline weight="semibold">
            {text}
          </RichText>
        ) : (
          <AppText weight="semibold">{text}</AppText>
        )}
      </Column>
    </Container>
  );
}

/** The student's response with its `result`, the correct answer and the explanation. */
export function AnswerExplanation({ item, result }) {
  const { t } = useTranslation("quizzes");
  const { isLargeText } = useTheme();
  const hasResponse = isAnswered(item.response);
  const isStacked =
    isLargeText || Math.max(item.response.length, item.answer.length) > MAX_INLINE_ANSWER_LENGTH;

  return (
    <Column gap="md">
      <Column gap="xs">
        {item.response !== item.answer && (
          <AnswerLine
            label={t("explanation.response")}
            result={result}
            isStacked={isStacked}
            text={hasResponse ? item.response : t("explanation.noResponse")}
            isMarkdown={hasResponse && item.type === "mcq"}
          />
        )}
        <AnswerLine
          isMarkdown
          label={t(result === "pending" ? "explanation.modelAnswer" : "explanation.answer")}
          result="correct"
          isStacked={isStacked}
          text={item.answer}
        />
      </Column>
      <RichText color="textSecondary">{item.explanation}</RichText>
    </Column>
  );
}

/** Links from an attempted question to its section and the tutor, and its report button. */
export function QuestionLinks({ item, canAskTutor }) {
  const { t } = useTranslation("quizzes");
  const { noteId, sectionId } = item.source;

  return (
    <Row justify="space-between" style={styles.links}>
      <Row wrap grow gap="xs">
        <Button
          isCompact
          variant="plain"
          tone="notes"
          icon="document-text"
          label={t("explanation.openSection")}
          onPress={() => openNote(noteId, sectionId)}
        />
        {canAskTutor && (
          <Button
            isCompact
            variant="plain"
            tone="tutor"
            icon="chatbubble-ellipses"
            label={t("explanation.askTutor")}
            onPress={() => openQuestionTutor(item)}
          />
        )}
      </Row>
      <ReportButton isPlain color="textSecondary" questionId={item.questionId} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.iconSquare },
  label: { minWidth: 72 },
  links: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
});
