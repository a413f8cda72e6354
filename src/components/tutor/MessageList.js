import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { getFollowUpKeys } from "../../domain/chat";
import { SPACING, useTheme } from "../../theme";
import { Button } from "../Button";
import { useContentPadding } from "../Screen";
import { Suggestions } from "./ChatIntro";
import { getPreviewText } from "./messageText";
import { StudentMessage } from "./StudentMessage";
import { ThreadContextCard } from "./ThreadContextCard";
import { PendingReply, TutorMessage } from "./TutorMessage";

const SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

// The context card is an item: as a header it would stay at the top, far from a short thread.
const CONTEXT_ITEM = { id: "context", role: "context" };

function EarlierMessagesButton({ query }) {
  const { t } = useTranslation("tutor");

  return (
    <View style={styles.item}>
      <Button
        variant="plain"
        tone="tutor"
        label={t("earlierMessages")}
        isLoading={query.isFetchingNextPage}
        onPress={query.loadMore}
      />
    </View>
  );
}

export function MessageList({ threadId, chat }) {
  const { isMotionReduced } = useTheme();
  const contentPadding = useContentPadding();
  const listRef = useRef(null);
  const { messages, messagesQuery, pendingMessageId } = chat;
  const lastMessage = messages.at(-1);
  const seenMessageIdRef = useRef(lastMessage.id);
  const { id: lastId, role: lastRole, text: lastText } = lastMessage;

  useEffect(() => {
    if (seenMessageIdRef.current === lastId) return;
    seenMessageIdRef.current = lastId;
    listRef.current?.scrollToEnd({ animated: !isMotionReduced });
    if (lastRole === "tutor") AccessibilityInfo.announceForAccessibility(getPreviewText(lastText));
  }, [lastId, lastRole, lastText, isMotionReduced]);

  function renderContent(item) {
    if (item === CONTEXT_ITEM) return <ThreadContextCard thread={chat.thread} />;
    if (item.role === "tutor") return <TutorMessage message={item} />;
    return (
      <StudentMessage
        threadId={threadId}
        message={item}
        hasFailed={!item.isAnswered && item.id !== pendingMessageId}
        canResend={!pendingMessageId}
        error={chat.getError(item.id)}
        onResend={() => chat.resend(item)}
        onDiscard={() => chat.discard(item.id)}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={messagesQuery.hasNextPage ? messages : [CONTEXT_ITEM, ...messages]}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.role}
      renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        messagesQuery.hasNextPage ? <EarlierMessagesButton query={messagesQuery} /> : null
      }
      ListFooterComponent={
        pendingMessageId ? (
          <PendingReply />
        ) : (
          <Suggestions keys={getFollowUpKeys(lastMessage)} justify="flex-end" onSend={chat.send} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
