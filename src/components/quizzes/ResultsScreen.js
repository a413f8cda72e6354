import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useProgress } from "../../hooks/quizzes/useQuizQueries";
import { useTheme } from "../../theme";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { QueryState } from "../QueryState";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { SectionHeader } from "../SectionHeader";
import { openWrongAnswers, WEAK_QUIZ_SETUP_ROUTE } from "./quizRoutes";
import { ResultItem } from "./ResultItem";
import { ScoreCard } from "./ScoreCard";
import { StandardBreakdown } from "./StandardBreakdown";

const GROUP_ORDER = ["pending", "wrong", "correct"];

function ResultGroup({ result, items }) {
  const { t } = useTranslation("quizzes");
  const groupItems = items.filter((item) => item.result === result);

  if (groupItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t(`results.groups.${result}`)}
        actionLabel={result === "wrong" && t("common:seeAll")}
        onAction={openWrongAnswers}
      />
      <ListGroup>
        {groupItems.map((item) => (
          <ResultItem key={item.id} item={item} number={items.indexOf(item) + 1} />
        ))}
      </ListGroup>
    </>
  );
}

function Results({ results: { items, standards }, isRetry }) {
  const { t } = useTranslation("quizzes");

  if (items.length === 0) {
    return <EmptyState icon="flag" tone="notes" title={t("preparing.allRemoved")} />;
  }
  return (
    <>
      <ScoreCard items={items} isRetry={isRetry} />
      {standards.length > 0 && (
        <>
          <SectionHeader title={t("results.byStandard")} />
          <StandardBreakdown standards={standards} />
        </>
      )}
      {GROUP_ORDER.map((result) => (
        <ResultGroup key={result} result={result} items={items} />
      ))}
    </>
  );
}

function ResultsFooter({ isRetry }) {
  const { t } = useTranslation("quizzes");
  const { isLargeText } = useTheme();
  const hasWeakStandards = useProgress().data?.weakStandardCount > 0;

  if (isRetry) {
    return <Button tone="notes" label={t("common:done")} onPress={navigateBack} />;
  }
  return (
    <Row wrap align="stretch">
      {!isLargeText && (
        <Button
          grow
          variant="outline"
          tone="neutral"
          label={t("results.openNotebook")}
          onPress={openWrongAnswers}
        />
      )}
      <Button
        grow={2}
        tone="notes"
        label={hasWeakStandards ? t("results.practiceWeak") : t("common:done")}
        onPress={hasWeakStandards ? () => router.replace(WEAK_QUIZ_SETUP_ROUTE) : navigateBack}
      />
    </Row>
  );
}

/** The results in `query`, of a quiz or a review. `banner` goes above the score. */
export function ResultsScreen({ title, query, banner, actions, isRetry = false }) {
  const { t } = useTranslation("quizzes");

  return (
    <Screen
      title={t("results.title")}
      subtitle={title}
      backKind="close"
      actions={actions}
      onRefresh={query.refetch}
      footer={<ResultsFooter isRetry={isRetry} />}
    >
      {banner}
      <QueryState query={query}>
        {(results) => <Results results={results} isRetry={isRetry} />}
      </QueryState>
    </Screen>
  );
}
