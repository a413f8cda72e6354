import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import { useNoteSearch } from "../../hooks/notes/useNoteQueries";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { createStylesHook, FONT_FAMILIES, GUTTER, SPACING, TOUCH_TARGET } from "../../theme";
import { AppText } from "../AppText";
import { EmptyState } from "../EmptyState";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { PagedList } from "../PagedList";
import { Screen } from "../Screen";
import { SearchField } from "../SearchField";
import { Touchable } from "../Touchable";
import { openNote } from "./noteRoutes";
import { SubjectIcon } from "./SubjectIcon";

const MAX_QUERY_LENGTH = 100;

function SectionMatch({ noteId, match: { sectionId, heading, snippet } }) {
  const styles = useStyles();

  return (
    <Touchable style={styles.match} onPress={() => openNote(noteId, sectionId)}>
      <AppText variant="caption" weight="semibold" color="notes">
        {heading}
      </AppText>
      {snippet && (
        <AppText color="textSecondary" numberOfLines={3}>
          {snippet.before}
          <Text style={styles.highlight}>{snippet.match}</Text>
          {snippet.after}
        </AppText>
      )}
    </Touchable>
  );
}

function SearchResult({ result }) {
  return (
    <ListGroup>
      <ListRow
        title={result.title}
        subtitle={`${result.subject} · ${result.unit}`}
        leading={<SubjectIcon subject={result.subject} />}
        onPress={() => openNote(result.id)}
      />
      {result.matches.map((match) => (
        <SectionMatch key={match.sectionId} noteId={result.id} match={match} />
      ))}
    </ListGroup>
  );
}

export function SearchScreen() {
  const { t } = useTranslation("notes");
  const styles = useStyles();
  const [input, setInput] = useState("");
  const text = useDebouncedValue(input.trim());
  const searchQuery = useNoteSearch(text);
  const renderMessage = (title, message) => (
    <EmptyState icon="search" tone="notes" title={title} message={message} />
  );

  return (
    <Screen title={t("search.title")} isScrollable={false}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t("search.field")}
          maxLength={MAX_QUERY_LENGTH}
          value={input}
          onChangeText={setInput}
        />
      </View>
      {text === "" ? (
        renderMessage(t("search.promptTitle"), t("search.promptMessage"))
      ) : (
        <PagedList
          query={searchQuery}
          items={searchQuery.data}
          renderItem={({ item }) => <SearchResult result={item} />}
          empty={renderMessage(t("search.emptyTitle", { text }), t("search.emptyMessage"))}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: SPACING.xs },
  match: {
    minHeight: TOUCH_TARGET,
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  highlight: {
    backgroundColor: colors.highlight,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semibold,
  },
}));
