import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { NoticeEditor } from "../../../../src/components/notices/NoticeEditor";
import { DetailState } from "../../../../src/components/school/DetailState";
import { useNotice } from "../../../../src/hooks/notices/useNotices";

export default function EditNoticeRoute() {
  const { t } = useTranslation("notices");
  const { id } = useLocalSearchParams();

  return (
    <DetailState query={useNotice(id)} title={t("editor.editTitle")}>
      {(notice) => <NoticeEditor notice={notice} />}
    </DetailState>
  );
}
