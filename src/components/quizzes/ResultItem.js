import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { splitStem } from "../../domain/questions";
import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { IconSquare } from "../IconSquare";
import { Column } from "../Layout";
import { getPlainText } from "../richText/markdownParser";
import { RichText } from "../richText/RichText";
import { Touchable } from "../Touchable";
import { AnswerExplanation, QuestionLinks } from "./AnswerExplanation";
import { DecisionButtons } from "./DecisionButtons";
import { QuestionStem } from "./QuestionStem";
import { RESULT_APPEARANCES } from "./quizText";

/** One answered question of the results, which expands to its explanation. */
export function ResultItem({ item, number }) {
  const { t } = useTranslation("quizzes");
  const { isLargeText } = useTheme();
  const [isExpanded, setIsExpanded] = useState(item.result === "pending");
  const { mark, tone } = RESULT_APPEARANCES[item.result];
  const { prompt, passage } = splitStem(item.stem);
  const [page] = item.source.sourcePages;
  const location = page ? t("results.notePage", { page }) : item.source.sectionHeading;
  // At large text sizes the stem does not fit between the mark and the chevron.
  const isStemInTitle = !isExpanded && !isLargeText;
  const title = isStemInTitle ? `${number}. ${passage || prompt}` : t("results.number", { number });
  const subtitle = isExpanded ? location : `${t("results.showExplanation")} · ${location}`;

  return (
    <Column>
      <Touchable
        aria-label={`${getPlainText(title)} ${subtitle}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <IconSquare icon={mark} tone={tone} />
        <Column grow>
          <RichText isInline weight="semibold">
            {title}
          </RichText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </Column>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
      </Touchable>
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
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  detail: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
