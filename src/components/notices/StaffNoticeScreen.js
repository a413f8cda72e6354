import { useTranslation } from "react-i18next";

import { useNotice, useNoticeReadership } from "../../hooks/notices/useNotices";
import { useStaffAction } from "../../hooks/school/useStaffAction";
import { deleteNotice, setNoticePinned } from "../../services/notices.service";
import { showToast } from "../../store/overlay.store";
import { Card } from "../Card";
import { DetailState } from "../school/DetailState";
import { CountBar, FactRow } from "../school/RecordParts";
import { ConnectionBanner, RecordMenu } from "../school/StaffParts";
import { Screen } from "../Screen";
import { NoticeArticle } from "./NoticeArticle";

function NoticeMenu({ notice }) {
  const { t } = useTranslation("notices");
  const pinning = useStaffAction(
    "notices",
    (isPinned) => setNoticePinned(notice.id, isPinned),
    (_, isPinned) => showToast(t(isPinned ? "pin.pinned" : "pin.unpinned")),
  );
  const pinAction = {
    label: t(notice.isPinned ? "pin.unpin" : "pin.pin"),
    icon: "pin",
    tone: "exam",
    onPress: () => pinning.mutate(!notice.isPinned),
  };

  return (
    <RecordMenu
      resource="notices"
      id={notice.id}
      title={notice.title}
      deleteRecord={deleteNotice}
      extraActions={[pinAction]}
    />
  );
}

function ReadershipCard({ readCount, studentCount }) {
  const { t } = useTranslation("notices");

  return (
    <Card>
      <FactRow icon="eye-outline">{t("readership")}</FactRow>
      <CountBar count={readCount} total={studentCount} label={`${readCount} / ${studentCount}`} />
    </Card>
  );
}

export function StaffNoticeScreen({ id }) {
  const { t } = useTranslation("notices");
  const query = useNotice(id);
  const readershipQuery = useNoticeReadership(id);

  return (
    <DetailState query={query} title={t("title")}>
      {(notice) => (
        <Screen
          title={t("title")}
          actions={<NoticeMenu notice={notice} />}
          onRefresh={() => Promise.all([query.refetch(), readershipQuery.refetch()])}
        >
          <ConnectionBanner />
          <NoticeArticle notice={notice} />
          {readershipQuery.data && <ReadershipCard {...readershipQuery.data} />}
        </Screen>
      )}
    </DetailState>
  );
}
