import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useProgress, useStandardStats } from "../../hooks/quizzes/useQuizQueries";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { Column, Row } from "../Layout";
import { PagedList } from "../PagedList";
import { ProgressBar } from "../ProgressBar";
import { Screen } from "../Screen";
import { AccuracyChart, getStatTone } from "./AccuracyChart";
import { NumberDisc } from "./NumberDisc";
import { openEmptyQuizSetup, WEAK_QUIZ_SETUP_ROUTE } from "./quizRoutes";
import { formatPercent } from "./quizText";
import { WeakBadge } from "./StandardBreakdown";

const getStandardCode = (stat) => stat.standardCode;

function StatusBadge({ stat }) {
  const { t } = useTranslation("quizzes");

  if (stat.isWeak) {
    return <WeakBadge />;
  }
  return stat.hasEnoughData ? (
    <Badge icon="checkmark-circle" tone="timetable" label={t("standards.onTrack")} />
  ) : (
    <Badge icon="hourglass" label={t("standards.notEnoughData")} />
  );
}

function StandardCard({ stat, number }) {
  const { t } = useTranslation("quizzes");
  const tone = getStatTone(stat);

  return (
    <Card accessible style={{ gap: SPACING.md }}>
      <Row gap="md" align="flex-start">
        <NumberDisc number={number} tone={stat.hasEnoughData ? tone : undefined} />
        <Column grow>
          <AppText variant="label">{stat.statement}</AppText>
          <AppText variant="caption" color="textSecondary">
            {stat.subject} · {t("standards.counts", { correct: stat.correct, total: stat.total })}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap="md">
        <StatusBadge stat={stat} />
        {stat.hasEnoughData && (
          <>
            <ProgressBar value={stat.accuracy} tone={tone} style={{ flex: 1, minWidth: 60 }} />
            <AppText isTabular variant="label" color={tone}>
              {formatPercent(stat.accuracy)}
            </AppText>
          </>
        )}
      </Row>
    </Card>
  );
}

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
        renderItem={({ item, index }) => <StandardCard stat={item} number={index + 1} />}
      />
    </Screen>
  );
}
