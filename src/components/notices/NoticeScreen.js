import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useNotice } from "../../hooks/notices/useNotices";
import { markNoticeRead } from "../../services/notices.service";
import { DetailState } from "../school/DetailState";
import { Screen } from "../Screen";
import { NoticeArticle } from "./NoticeArticle";

export function NoticeScreen({ id }) {
  const { t } = useTranslation();
  const query = useNotice(id);
  const isUnread = query.data?.isRead === false;

  useEffect(() => {
    if (isUnread) markNoticeRead(id);
  }, [id, isUnread]);

  return (
    <DetailState query={query} title={t("notices:title")}>
      {(notice) => (
        <Screen title={t("notices:title")} onRefresh={query.refetch}>
          <NoticeArticle notice={notice} />
        </Screen>
      )}
    </DetailState>
  );
}
