import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import { getFieldConstraints } from "../../services/fieldRules";
import { createStylesHook, RADIUS, TOUCH_TARGET } from "../../theme";
import { ActionSheet } from "../ActionSheet";
import { AppText } from "../AppText";
import { playSelectionHaptic } from "../haptics";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { TextField } from "../TextField";

export function Composer({ draft, isWaiting, onSend, onOpenCamera }) {
  const styles = useStyles();
  const { t } = useTranslation("tutor");
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function sendDraft() {
    playSelectionHaptic();
    onSend({ text: draft.text.trim(), photo: draft.photo });
    draft.clear();
  }

  return (
    <>
      {!isOnline && (
        <Row gap="xs" justify="center">
          <Icon name="cloud-offline" size={16} color="textSecondary" />
          <AppText variant="caption" color="textSecondary">
            {t("offline")}
          </AppText>
        </Row>
      )}
      {draft.photo && (
        <Row gap="xs">
          <Image
            source={draft.photo.uri}
            accessibilityLabel={t("message.photo")}
            style={styles.thumbnail}
          />
          <IconButton
            isPlain
            icon="close-circle"
            color="textSecondary"
            label={t("composer.removePhoto")}
            onPress={draft.removePhoto}
          />
        </Row>
      )}
      <Row align="flex-end">
        <IconButton
          icon="camera"
          color="textSecondary"
          label={t("composer.addPhoto")}
          disabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
        <TextField
          multiline
          isLabelHidden
          label={t("composer.label")}
          placeholder={t("composer.label")}
          value={draft.text}
          maxLength={getFieldConstraints("MessageCreate", "text").maxLength}
          numberOfLines={draft.text ? undefined : 1}
          readOnly={!isOnline}
          onChangeText={draft.setText}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          icon="arrow-up"
          color="onSolid"
          label={t("composer.send")}
          disabled={!isOnline || isWaiting || draft.isEmpty}
          onPress={sendDraft}
          style={styles.send}
        />
      </Row>
      <ActionSheet
        visible={isSheetOpen}
        title={t("composer.addPhoto")}
        actions={[
          { label: t("composer.camera"), icon: "camera", tone: "tutor", onPress: onOpenCamera },
          { label: t("composer.library"), icon: "images", tone: "tutor", onPress: draft.pickPhoto },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  thumbnail: {
    width: 64,
    height: 64,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  field: { flex: 1 },
  input: { minHeight: TOUCH_TARGET - 2, maxHeight: 132, paddingVertical: 10 },
  send: { backgroundColor: tones.tutor.solid },
}));
