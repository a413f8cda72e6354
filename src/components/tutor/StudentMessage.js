import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { createStylesHook, RADIUS, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Column, Row } from "../Layout";
import { FieldMessage } from "../TextField";
import { MessagePhoto } from "./MessagePhoto";

export function StudentMessage({
  threadId,
  message,
  hasFailed,
  canResend,
  error,
  onResend,
  onDiscard,
}) {
  const styles = useStyles();
  const { t } = useTranslation("tutor");
  const isOnline = useIsOnline();

  return (
    <Column gap="xs" align="flex-end" style={styles.message}>
      {(message.photo || message.hasImage) && (
        <MessagePhoto threadId={threadId} message={message} />
      )}
      {Boolean(message.text) && (
        <View style={styles.bubble}>
          <AppText selectable color="onSolid">
            {message.text}
          </AppText>
        </View>
      )}
      {hasFailed && (
        <>
          <FieldMessage error={error ? getErrorMessage(error) : t("message.unanswered")} />
          <Row wrap justify="flex-end">
            {!message.isStored && (
              <Button
                isCompact
                variant="plain"
                tone="neutral"
                label={t("common:delete")}
                onPress={onDiscard}
              />
            )}
            <Button
              isCompact
              variant="tinted"
              tone="tutor"
              icon="refresh"
              label={t("message.resend")}
              disabled={!isOnline || !canResend}
              onPress={onResend}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  message: { paddingLeft: 40 },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: tones.tutor.solid,
  },
}));
