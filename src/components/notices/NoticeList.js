import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useNotices, useUnreadNoticeCount } from "../../hooks/notices/useNotices";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useNow } from "../../hooks/useNow";
import { useCurrentUser } from "../../store/session.store";
import { createStylesHook } from "../../theme";
import { Chip } from "../Chip";
import { EmptyState } from "../EmptyState";
import { Row } from "../Layout";
import { PagedList } from "../PagedList";
import { SearchField } from "../SearchField";
import { NoticeCard } from "./NoticeCard";

const MAX_SEARCH_TEXT_LENGTH = 100;

function UnreadFilter({ isSelected, onPress }) {
  const { t } = useTranslation("notices");
  const count = useUnreadNoticeCount();
  const label = count ? `${t("unread")} ${count}` : t("unread");
  return <Chip tone="school" label={label} isSelected={isSelected} onPress={onPress} />;
}

function EmptyNotices({ searchText, isUnreadOnly, role }) {
  const { t } = useTranslation("notices");

  if (searchText) {
    return <EmptyState icon="search" tone="neutral" title={t("empty.search", { searchText })} />;
  }
  if (isUnreadOnly) {
    return <EmptyState icon="checkmark-done" tone="success" title={t("empty.unread")} />;
  }
  return (
    <EmptyState
      icon="megaphone"
      tone="school"
      title={t("empty.title")}
      message={t(`empty.${role}`)}
    />
  );
}

/** The notices of a student or, for staff, of the whole school. */
export function NoticeList({ header }) {
  const styles = useStyles();
  const { t } = useTranslation("notices");
  const role = useCurrentUser()?.role;
  const now = useNow();
  const [typedText, setTypedText] = useState("");
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const searchText = useDebouncedValue(typedText.trim());
  const query = useNotices({ searchText, isUnreadOnly });

  return (
    <PagedList
      query={query}
      items={isUnreadOnly ? query.data?.filter((notice) => !notice.isRead) : query.data}
      header={
        <>
          {header}
          <Row wrap align="stretch">
            <SearchField
              label={t("search")}
              value={typedText}
              maxLength={MAX_SEARCH_TEXT_LENGTH}
              onChangeText={setTypedText}
              style={styles.search}
            />
            {role === "student" && (
              <UnreadFilter
                isSelected={isUnreadOnly}
                onPress={() => setIsUnreadOnly(!isUnreadOnly)}
              />
            )}
          </Row>
        </>
      }
      empty={<EmptyNotices searchText={searchText} isUnreadOnly={isUnreadOnly} role={role} />}
      renderItem={({ item }) => (
        <NoticeCard
          notice={item}
          now={now}
          onPress={() => router.push(`/${role}/notices/${item.id}`)}
        />
      )}
    />
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  search: { flexGrow: 1, flexBasis: isLargeText ? 220 : 150 },
}));
