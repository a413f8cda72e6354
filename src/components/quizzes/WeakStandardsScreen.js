import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useProgress, useStandardStats } from "../../hooks/quizzes/useQuizQueries";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Column } from "../Layout";
import { PagedList } from "../PagedList";
import { Screen } from "../Screen";
import { AccuracyChart } from "./AccuracyChart";
import { openEmptyQuizSetup, WEAK_QUIZ_SETUP_ROUTE } from "./quizRoutes";
import { formatPercent } from "./quizText";
import { StandardCard } from "./StandardCard";

const getStandardCode = (stat) => stat.standardCode;

export function WeakStandardsScreen() {
  const { t } = useTranslation("quizzes");
  const query = useStandardStats();
  const progress = useProgress().data;
  const stats = query.data ?? [];
  const hasWeakStandards = stats.some((stat) => stat.isWeak);
  const rule =
    progress &&
    t("standards.rule", {
      count: progress.minAttemptCount,
      percent: formatPercent(progress.weakAccuracyThreshold),
    });

  return (
    <Screen
      title={t("standards.title")}
      subtitle={
        progress?.weakStandardCount > 0 &&
        t("standards.weakCount", { count: progress.weakStandardCount })
      }
      isScrollable={false}
      footer={
        hasWeakStandards && (
          <Button
            tone="timetable"
            icon="create"
            label={t("standards.practice")}
            onPress={() => router.push(WEAK_QUIZ_SETUP_ROUTE)}
          />
        )
      }
    >
      <PagedList
        query={query}
        keyExtractor={getStandardCode}
        header={
          stats.length > 0 && progress ? (
            <Column gap="md">
              {!hasWeakStandards && (
                <Banner
                  icon="checkmark-circle"
                  tone="timetable"
                  title={t("standards.noneWeak")}
                  message={rule}
                />
              )}
              <AccuracyChart stats={stats} threshold={progress.weakAccuracyThreshold} />
            </Column>
          ) : undefined
        }
        empty={
          <EmptyState
            icon="stats-chart"
            tone="timetable"
            title={t("standards.noneWeak")}
            message={rule}
            actionLabel={t("setup.title")}
            onAction={openEmptyQuizSetup}
          />
        }
        renderItem={({ item, index }) => (
          <StandardCard
            stat={item}
            number={index + 1}
            threshold={progress?.weakAccuracyThreshold}
          />
        )}
      />
    </Screen>
  );
}
