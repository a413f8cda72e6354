import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { EmptyState } from "../EmptyState";
import { Column, Row } from "../Layout";
import { ThreadContextCard } from "./ThreadContextCard";

function getSuggestionKeys({ questionId, quote, noteId }) {
  if (questionId) return ["whyWrong", "explainConcept"];
  if (quote) return ["explainQuote", "giveExample"];
  return noteId ? ["summarizeNote"] : [];
}

function getMessageKey({ questionId, quote, noteId }) {
  if (questionId) return "intro.wrongAnswerMessage";
  return noteId && !quote ? "intro.noteMessage" : "intro.message";
}

/** One-tap messages. `keys` name texts under `suggestions`. */
export function Suggestions({ keys, onSend, justify }) {
  const { t } = useTranslation("tutor");
  const isOnline = useIsOnline();

  if (!isOnline || keys.length === 0) return null;
  return (
    <Row wrap justify={justify}>
      {keys.map((key) => {
        const text = t(`suggestions.${key}`);
        return <Chip key={key} role="button" label={text} onPress={() => onSend({ text })} />;
      })}
    </Row>
  );
}

export function ChatIntro({ thread, onSend }) {
  const { t } = useTranslation("tutor");

  return (
    <Column gap="md" style={styles.intro}>
      <ThreadContextCard thread={thread} />
      <EmptyState
        icon="chatbubble-ellipses"
        tone="tutor"
        title={t("intro.title")}
        message={t(getMessageKey(thread))}
      />
      <Suggestions keys={getSuggestionKeys(thread)} justify="center" onSend={onSend} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t("intro.privacy")}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { flexGrow: 1 } });
