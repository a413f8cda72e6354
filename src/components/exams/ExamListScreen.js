import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useExams } from "../../hooks/reviews/useReviewQueries";
import { useToday } from "../../hooks/useToday";
import { EmptyState } from "../EmptyState";
import { FloatingButton } from "../FloatingButton";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { PagedList } from "../PagedList";
import { Screen } from "../Screen";
import { openExam } from "./examRoutes";
import { ExamSheet } from "./ExamSheet";
import { formatCountdown, formatExamDates, getExamName } from "./examText";

function ExamRow({ exam }) {
  const { t } = useTranslation("reviews");
  const today = useToday();
  const count = exam.subjects.length;
  const scope = count > 0 ? t("exam.subjectCount", { count }) : t("exam.noScope");

  return (
    <ListGroup>
      <ListRow
        icon={exam.isFromCalendar ? "school" : "flag"}
        tone="exam"
        title={getExamName(exam)}
        subtitle={`${formatExamDates(exam)} · ${scope}`}
        value={formatCountdown(exam.startDate, today)}
        onPress={() => openExam(exam)}
      />
    </ListGroup>
  );
}

export function ExamListScreen() {
  const { t } = useTranslation("reviews");
  const query = useExams();
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = () => setIsAdding(true);

  return (
    <Screen
      title={t("exam.listTitle")}
      isScrollable={false}
      floatingButton={
        query.data?.length > 0 && (
          <FloatingButton tone="exam" label={t("exam.add")} onPress={startAdding} />
        )
      }
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="flag"
            tone="exam"
            title={t("exam.emptyTitle")}
            message={t("exam.emptyMessage")}
            actionLabel={t("exam.add")}
            actionIcon="add"
            onAction={startAdding}
          />
        }
        renderItem={({ item }) => <ExamRow exam={item} />}
      />
      {isAdding && <ExamSheet onSaved={openExam} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
