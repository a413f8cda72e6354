import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useChat } from "../../hooks/tutor/useChat";
import { useMessageDraft } from "../../hooks/tutor/useMessageDraft";
import { useDeleteThread } from "../../hooks/tutor/useThreads";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { confirmAction, showToast } from "../../store/overlay.store";
import { IconButton } from "../IconButton";
import { QueryPlaceholder } from "../QueryState";
import { Screen } from "../Screen";
import { navigateBack } from "../ScreenHeader";
import { PageCamera } from "../uploads/PageCamera";
import { ChatIntro } from "./ChatIntro";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";

function DeleteThreadButton({ threadId, onDeleted }) {
  const { t } = useTranslation("tutor");
  const isOnline = useIsOnline();
  const deletion = useDeleteThread();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("delete.title"),
      message: t("delete.message"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(threadId, {
      onSuccess() {
        onDeleted();
        showToast(t("delete.done"));
      },
      onError: (error) => showToast(getErrorMessage(error), "error"),
    });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t("delete.action")}
      disabled={!isOnline || deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

/** `newThread` holds the links ({noteId, questionId, quote}) of a thread that does not exist yet. */
export function ChatScreen({ threadId, newThread }) {
  const { t } = useTranslation("tutor");
  const chat = useChat(threadId, newThread);
  const draft = useMessageDraft();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const hasMessages = chat.messages.length > 0;
  const isLoaded = Boolean(newThread) || chat.messagesQuery.data !== undefined;
  const hasUnsentMessage = chat.messages.some(
    ({ id, isStored }) => isStored === false && id !== chat.pendingMessageId,
  );
  const allowLeave = useDiscardGuard(!draft.isEmpty || hasUnsentMessage);

  async function attachCapturedPhoto(photo) {
    await draft.attachPhoto(photo);
    setIsCameraOpen(false);
  }

  function leaveDeletedThread() {
    allowLeave();
    navigateBack();
  }

  if (isCameraOpen) {
    return (
      <PageCamera
        files={[]}
        maxCount={1}
        onCapture={attachCapturedPhoto}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }

  return (
    <Screen
      title={chat.thread.title ?? t("newThread")}
      subtitle={chat.thread.noteTitle ?? t("subtitle")}
      isScrollable={!hasMessages}
      actions={
        chat.isCreated &&
        isLoaded && <DeleteThreadButton threadId={threadId} onDeleted={leaveDeletedThread} />
      }
      footer={
        isLoaded && (
          <Composer
            draft={draft}
            isWaiting={Boolean(chat.pendingMessageId)}
            onSend={chat.send}
            onOpenCamera={() => setIsCameraOpen(true)}
          />
        )
      }
    >
      {!isLoaded && <QueryPlaceholder query={chat.messagesQuery} />}
      {isLoaded && !hasMessages && <ChatIntro thread={chat.thread} onSend={chat.send} />}
      {hasMessages && <MessageList threadId={threadId} chat={chat} />}
    </Screen>
  );
}
