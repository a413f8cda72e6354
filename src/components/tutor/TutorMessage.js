import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { REQUIRED_HINT_COUNT } from "../../domain/chat";
import { createStylesHook, RADIUS, SPACING, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { IconSquare } from "../IconSquare";
import { Column, Row } from "../Layout";
import { RichText } from "../richText/RichText";
import { Helplines } from "./Helplines";

function ReplyBadge({ message: { kind, hintNumber } }) {
  const styles = useStyles();
  const { t } = useTranslation("tutor");

  if (kind === "answer") {
    return (
      <Badge
        icon="checkmark-circle"
        tone="success"
        label={t("reply.answer")}
        style={styles.badge}
      />
    );
  }
  if (kind !== "hint") return null;
  const labelKey = hintNumber > REQUIRED_HINT_COUNT ? "reply.extraHint" : "reply.hint";
  const label = t(labelKey, { number: hintNumber, total: REQUIRED_HINT_COUNT });
  return <Badge icon="bulb" tone="exam" label={label} style={styles.badge} />;
}

function TutorRow({ icon = "sparkles", children }) {
  const { isLargeText } = useTheme();

  return (
    <Row align="flex-start">
      {!isLargeText && <IconSquare icon={icon} tone="tutor" size={30} />}
      {children}
    </Row>
  );
}

export function TutorMessage({ message }) {
  const styles = useStyles();
  const isSupport = message.kind === "support";

  return (
    <TutorRow icon={isSupport ? "heart" : undefined}>
      <Column grow gap="sm">
        <View style={styles.bubble}>
          <ReplyBadge message={message} />
          <RichText>{message.text}</RichText>
        </View>
        {isSupport && <Helplines />}
      </Column>
    </TutorRow>
  );
}

export function PendingReply() {
  const styles = useStyles();
  const { t } = useTranslation("tutor");
  const { tones } = useTheme();

  return (
    <TutorRow>
      <Row role="status" aria-live="polite" style={styles.bubble}>
        <ActivityIndicator aria-hidden color={tones.tutor.accent} />
        <AppText color="textSecondary">{t("reply.pending")}</AppText>
      </Row>
    </TutorRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: { alignSelf: "flex-start" },
}));
