export const REQUIRED_HINT_COUNT = 2;

/**
 * Returns the messages to show, oldest first. `storedMessages` (newest first) come from the
 * server, and `localMessages` are those that this screen sent or received since it opened.
 * A student's message gains `isStored` and `isAnswered`.
 */
export function mergeMessages(storedMessages, localMessages) {
  const storedIds = new Set(storedMessages.map((message) => message.id));
  const localById = new Map(localMessages.map((message) => [message.id, message]));
  const messages = [
    ...[...storedMessages].reverse().map((stored) => ({ ...localById.get(stored.id), ...stored })),
    ...localMessages.filter((message) => !storedIds.has(message.id)),
  ];
  const answeredIds = new Set(messages.map((message) => message.replyToId));

  return messages.map((message) => {
    if (message.role !== "user") return message;
    const isAnswered = answeredIds.has(message.id);
    return { ...message, isAnswered, isStored: isAnswered || storedIds.has(message.id) };
  });
}

/** Returns the keys of the one-tap replies that fit after `lastMessage`. */
export function getFollowUpKeys(lastMessage) {
  if (lastMessage?.kind !== "hint") return [];
  return lastMessage.hintNumber < REQUIRED_HINT_COUNT ? ["nextHint"] : ["showAnswer"];
}
