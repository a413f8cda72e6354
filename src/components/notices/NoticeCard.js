import { useTranslation } from "react-i18next";

import { formatRelativeTime } from "../../i18n/format";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { formatAudience, joinLabels } from "../school/labels";

export function NoticeBadges({ notice, isNew = false }) {
  const { t } = useTranslation("notices");

  return (
    <Row wrap gap="xs">
      {notice.isPinned && <Badge icon="pin" tone="exam" label={t("pinned")} />}
      {isNew && <Badge icon="mail-unread" tone="brand" label={t("unread")} />}
      <Badge icon="people" label={formatAudience(notice.audience)} />
    </Row>
  );
}

export function NoticeCard({ notice, now, onPress }) {
  const { t } = useTranslation("notices");

  return (
    <Card tone={notice.isRead ? undefined : "school"} onPress={onPress}>
      <NoticeBadges notice={notice} isNew={!notice.isRead} />
      <Column gap="xs">
        <AppText variant="heading">{notice.title}</AppText>
        <AppText color="textSecondary" numberOfLines={2}>
          {notice.body.replace(/\s+/g, " ")}
        </AppText>
      </Column>
      <AppText variant="caption" color="textSecondary">
        {joinLabels(
          notice.authorName,
          formatRelativeTime(notice.postedAt, now),
          notice.editedAt && t("edited"),
        )}
      </AppText>
    </Card>
  );
}
