import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useWrongItems, useWrongItemSubjects } from "../../hooks/quizzes/useQuizQueries";
import { useStartQuiz } from "../../hooks/quizzes/useStartQuiz";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createRetryQuiz } from "../../services/quizzes.service";
import { Button } from "../Button";
import { ChipGroup } from "../Chip";
import { EmptyState } from "../EmptyState";
import { Column } from "../Layout";
import { PagedList } from "../PagedList";
import { Screen } from "../Screen";
import { SegmentedControl } from "../SegmentedControl";
import { openQuiz, openEmptyQuizSetup } from "./quizRoutes";
import { RetrySheet } from "./RetrySheet";
import { WrongItemCard } from "./WrongItemCard";

const STATUSES = ["open", "mastered"];
const getQuestionId = (item) => item.questionId;

function Filters({ subjectCounts, queuedCountChange, filter, onChange }) {
  const { t } = useTranslation("quizzes");
  // Online, the refetched counts may contain a write before the lists do.
  const countChange = useIsOnline() ? 0 : queuedCountChange;
  const countItems = (status) =>
    subjectCounts
      .filter(({ subject }) => !filter.subject || subject === filter.subject)
      .reduce((sum, counts) => sum + counts[`${status}Count`], 0) +
    (status === filter.status ? countChange : -countChange);

  return (
    <Column gap="md">
      <SegmentedControl
        label={t("notebook.status")}
        options={STATUSES.map((status) => ({
          value: status,
          label: `${t(`notebook.${status}`)} ${countItems(status)}`,
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <ChipGroup
        isScrollable
        tone="notes"
        label={t("subject")}
        options={[
          { value: undefined, label: t("common:all") },
          ...subjectCounts.map(({ subject }) => ({ value: subject, label: subject })),
        ]}
        value={filter.subject}
        onChange={(subject) => onChange({ ...filter, subject })}
      />
    </Column>
  );
}

function EmptyNotebook({ status }) {
  const { t } = useTranslation("quizzes");
  const isOpen = status === "open";

  return (
    <EmptyState
      icon={isOpen ? "reader" : "ribbon"}
      tone={isOpen ? "exam" : "success"}
      title={t(`notebook.empty.${status}`)}
      message={t(isOpen ? "notebook.emptyMessage" : "notebook.masteryRule")}
      actionLabel={isOpen && t("setup.title")}
      onAction={openEmptyQuizSetup}
    />
  );
}

export function WrongAnswersScreen() {
  const { t } = useTranslation("quizzes");
  const [filter, setFilter] = useState({ subject: undefined, status: "open" });
  const [retryItem, setRetryItem] = useState(null);
  const query = useWrongItems(filter);
  const subjectCounts = useWrongItemSubjects().data ?? [];
  const retryAll = useStartQuiz(createRetryQuiz, openQuiz);
  const hasFilters = subjectCounts.length > 0 || filter.subject || filter.status !== "open";

  return (
    <Screen
      title={t("notebook.title")}
      isScrollable={false}
      footer={
        query.data?.length > 0 && (
          <Button
            tone="notes"
            icon="refresh"
            label={t("notebook.retryAll")}
            isLoading={retryAll.isPending}
            onPress={() => retryAll.mutate(filter)}
          />
        )
      }
    >
      <PagedList
        query={query}
        keyExtractor={getQuestionId}
        header={
          hasFilters ? (
            <Filters
              subjectCounts={subjectCounts}
              queuedCountChange={query.queuedCountChange}
              filter={filter}
              onChange={setFilter}
            />
          ) : undefined
        }
        empty={<EmptyNotebook status={filter.status} />}
        renderItem={({ item }) => <WrongItemCard item={item} onRetry={setRetryItem} />}
      />
      {retryItem && <RetrySheet item={retryItem} onClose={() => setRetryItem(null)} />}
    </Screen>
  );
}
