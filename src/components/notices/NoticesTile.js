import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUnreadNoticeCount } from "../../hooks/notices/useNotices";
import { useCurrentUser } from "../../store/session.store";
import { Tile } from "../Tile";

function UnreadNoticesTile() {
  const { t } = useTranslation("notices");
  const count = useUnreadNoticeCount();

  return (
    <Tile
      icon="megaphone"
      tone="school"
      value={count === undefined ? "–" : t("tile.count", { count })}
      label={t("tile.label", { count: count ?? 0 })}
      onPress={() => router.navigate("/student/school?section=notices")}
    />
  );
}

/** Home's count of unread notices. It renders nothing for a personal account. */
export function NoticesTile() {
  return useCurrentUser()?.accountType === "school" ? <UnreadNoticesTile /> : null;
}
