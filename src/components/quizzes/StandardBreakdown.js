import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Column, Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ProgressBar } from "../ProgressBar";

const MAX_INLINE_STATEMENT_LENGTH = 30;

export function WeakBadge() {
  const { t } = useTranslation("quizzes");
  return <Badge icon="alert-circle" tone="exam" label={t("standards.weak")} />;
}

function StandardRow({ standard }) {
  const { t } = useTranslation("quizzes");
  const { isLargeText } = useTheme();
  const { statement, correct, total, isWeak } = standard;
  const isBadgeInline = !isLargeText && statement.length <= MAX_INLINE_STATEMENT_LENGTH;

  return (
    <Column gap="sm" style={styles.row}>
      <Row align="flex-end">
        <Column grow gap="sm" align="flex-start">
          <AppText weight="semibold">{statement}</AppText>
          {isWeak && !isBadgeInline && <WeakBadge />}
        </Column>
        <Row>
          {isWeak && isBadgeInline && <WeakBadge />}
          <AppText isTabular aria-hidden color="textSecondary">
            {correct}/{total}
          </AppText>
        </Row>
      </Row>
      <ProgressBar
        value={correct / total}
        tone={isWeak ? "exam" : "timetable"}
        label={t("standards.counts", { correct, total })}
      />
    </Column>
  );
}

export function StandardBreakdown({ standards }) {
  return (
    <ListGroup>
      {standards.map((standard) => (
        <StandardRow key={standard.standardCode} standard={standard} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
