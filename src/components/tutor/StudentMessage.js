import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAdapters } from "../../device/AdapterContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { getMessageImagePath } from "../../services/tutor.service";
import { createStylesHook, RADIUS, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Column, Row } from "../Layout";
import { FieldMessage } from "../TextField";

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
  const { ApiImage } = useAdapters().images;
  const isOnline = useIsOnline();
  const imageProps = { alt: t("message.photo"), recyclingKey: message.id, style: styles.photo };

  return (
    <Column gap="xs" align="flex-end" style={styles.message}>
      {message.photo && <Image source={message.photo.uri} {...imageProps} />}
      {!message.photo && message.hasImage && (
        <ApiImage path={getMessageImagePath(threadId, message.id)} {...imageProps} />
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

const useStyles = createStylesHook(({ colors, tones }) => ({
  message: { paddingLeft: 40 },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: tones.tutor.solid,
  },
  photo: {
    width: 200,
    height: 200,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
