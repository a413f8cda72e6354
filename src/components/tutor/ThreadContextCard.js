import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, useTone } from "../../theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { RichText } from "../richText/RichText";
import { getPreviewText } from "./messageText";

const MAX_EXPANDED_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 4;

/** The wrong answer or the quote that a thread is about. */
export function ThreadContextCard({ thread: { questionStem, quote } }) {
  const { t } = useTranslation("tutor");
  const hue = useTone(questionStem ? "exam" : "notes");
  const [isExpanded, setIsExpanded] = useState(false);
  const text = questionStem ?? quote;

  if (!text) return null;
  const isCollapsed = !isExpanded && text.length > MAX_EXPANDED_LENGTH;
  return (
    <View style={[styles.card, { backgroundColor: hue.tint, borderColor: hue.border }]}>
      <Row gap="xs">
        <Icon name={questionStem ? "reader" : "document-text"} size={15} color={hue.text} />
        <AppText variant="caption" weight="semibold" color={hue.text}>
          {t(questionStem ? "context.wrongAnswer" : "context.quote")}
        </AppText>
      </Row>
      {isCollapsed ? (
        <AppText numberOfLines={COLLAPSED_LINE_COUNT}>{getPreviewText(text)}</AppText>
      ) : (
        <RichText>{text}</RichText>
      )}
      {isCollapsed && (
        <Button
          isCompact
          variant="plain"
          tone={hue}
          label={t("common:seeAll")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 14, borderRadius: RADIUS.card, borderWidth: 1 },
});
