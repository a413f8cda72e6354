import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useThreads } from "../../hooks/tutor/useThreads";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useNow } from "../../hooks/useNow";
import { formatRelativeTime } from "../../i18n/format";
import { useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { FloatingButton } from "../FloatingButton";
import { IconSquare } from "../IconSquare";
import { Column, Row } from "../Layout";
import { PagedList } from "../PagedList";
import { Screen } from "../Screen";
import { getPreviewText } from "./messageText";

const CLOCK_INTERVAL_MS = 60_000;

const openNewThread = () => router.push("/student/tutor/new");

function getThreadAppearance(thread) {
  if (thread.questionId) return { icon: "reader", tone: "exam" };
  if (thread.noteId) return { icon: "document-text", tone: "notes" };
  return { icon: "chatbubble-ellipses", tone: "tutor" };
}

function ThreadRow({ thread, now }) {
  const { isLargeText } = useTheme();

  return (
    <Card onPress={() => router.push(`/student/tutor/${thread.id}`)} style={styles.card}>
      <Row gap="md" align="flex-start">
        {!isLargeText && <IconSquare size={40} {...getThreadAppearance(thread)} />}
        <Column grow gap="xs">
          <AppText variant="label" numberOfLines={2}>
            {thread.title}
          </AppText>
          {Boolean(thread.lastMessageText) && (
            <AppText color="textSecondary" numberOfLines={2}>
              {getPreviewText(thread.lastMessageText)}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {[formatRelativeTime(thread.updatedAt, now), thread.noteTitle]
              .filter(Boolean)
              .join(" · ")}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function ThreadListScreen() {
  const { t } = useTranslation("tutor");
  const query = useThreads();
  const isOnline = useIsOnline();
  const now = useNow(CLOCK_INTERVAL_MS);
  const hasThreads = query.data?.length > 0;

  return (
    <Screen
      title={t("title")}
      isScrollable={false}
      floatingButton={
        hasThreads &&
        isOnline && <FloatingButton tone="tutor" label={t("newThread")} onPress={openNewThread} />
      }
    >
      <PagedList
        query={query}
        extraData={now}
        header={
          query.data &&
          !isOnline && <Banner icon="cloud-offline" tone="neutral" message={t("offline")} />
        }
        renderItem={({ item }) => <ThreadRow thread={item} now={now} />}
        empty={
          <EmptyState
            icon="chatbubble-ellipses"
            tone="tutor"
            title={t("list.emptyTitle")}
            message={t("list.emptyMessage")}
            actionLabel={isOnline ? t("newThread") : undefined}
            actionIcon="add"
            onAction={openNewThread}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: 14 } });
