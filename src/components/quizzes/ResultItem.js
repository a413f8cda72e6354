import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { splitStem } from "../../domain/questions";
import { SPACING } from "../../theme";
import { Icon } from "../Icon";
import { Column } from "../Layout";
import { ListRow } from "../ListRow";
import { getPlainText } from "../richText/markdownParser";
import { AnswerExplanation, QuestionLinks } from "./AnswerExplanation";
import { DecisionButtons } from "./DecisionButtons";
import { QuestionStem } from "./QuestionStem";
import { RESULT_APPEARANCES } from "./quizText";

/** One answered question of the results, which expands to its explanation. */
export function ResultItem({ item, number }) {
  const { t } = useTranslation("quizzes");
  const [isExpanded, setIsExpanded] = useState(item.result === "pending");
  const { mark, tone } = RESULT_APPEARANCES[item.result];
  const { prompt, passage } = splitStem(item.stem);
  const [page] = item.source.sourcePages;
  const location = page ? t("results.notePage", { page }) : item.source.sectionHeading;

  return (
    <Column>
      <ListRow
        icon={mark}
        tone={tone}
        title={`${number}. ${getPlainText(passage || prompt)}`}
        titleLineCount={isExpanded ? 1 : 2}
        subtitle={`${t("results.showExplanation")} · ${location}`}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="md" style={styles.detail}>
          <QuestionStem stem={item.stem} />
          <AnswerExplanation item={item} result={item.result} />
          {item.result === "pending" && <DecisionButtons attemptId={item.id} />}
          <QuestionLinks item={item} canAskTutor={item.notebookStatus !== null} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  detail: { padding: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
