import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDate } from "../../i18n/format";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Column } from "../Layout";
import { Divider } from "../ListGroup";
import { joinLabels } from "../school/labels";
import { LinkedText } from "../school/LinkedText";
import { NoticeBadges } from "./NoticeCard";

export function NoticeArticle({ notice }) {
  const { t } = useTranslation("notices");
  const postedAt = formatDate(notice.postedAt, "dateTime");

  return (
    <Card style={styles.card}>
      <NoticeBadges notice={notice} />
      <Column gap="xs">
        <AppText selectable role="heading" aria-level={2} variant="title">
          {notice.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinLabels(notice.authorName, postedAt, notice.editedAt && t("edited"))}
        </AppText>
      </Column>
      <Divider />
      <LinkedText variant="note" text={notice.body} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
