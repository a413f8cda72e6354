import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../device/AdapterContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { getFieldConstraints } from "../../services/fieldRules";
import { showToast } from "../../store/overlay.store";
import { SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { IconSquare } from "../IconSquare";
import { Column, Row } from "../Layout";
import { ConnectionBanner } from "../school/StaffParts";
import { Screen } from "../Screen";
import { TextField } from "../TextField";

const MAX_TEXT_LENGTH = getFieldConstraints("PastedRoster", "text").maxLength;

/** `previewing` is the mutation that sends `{text}` or `{file}`. */
export function RosterSourceScreen({ text, onChangeText, previewing }) {
  const { t } = useTranslation("accounts");
  const { documentPicker } = useAdapters();
  const isOnline = useIsOnline();
  const isFileSource = Boolean(previewing.variables?.file);
  const errorMessage = previewing.error && getErrorMessage(previewing.error);
  const isTooLong = text.length > MAX_TEXT_LENGTH;

  async function pickFile() {
    try {
      // Providers report CSV under many MIME types, so the server checks the content instead.
      const [file] = await documentPicker.pickDocuments();
      if (file) previewing.mutate({ file });
    } catch (error) {
      showToast(getErrorMessage(error), "error");
    }
  }

  return (
    <Screen
      backKind="close"
      title={t("import.title")}
      footer={
        <Button
          tone="school"
          label={t("import.preview")}
          disabled={!isOnline || !text.trim() || isTooLong}
          isLoading={previewing.isPending && !isFileSource}
          onPress={() => previewing.mutate({ text })}
        />
      }
    >
      <ConnectionBanner />
      <Card tone="school" style={styles.card}>
        <Row gap="md">
          <IconSquare icon="document-text" tone="school" size={44} />
          <Column grow>
            <AppText variant="heading">{t("import.fileTitle")}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t("import.fileDescription")}
            </AppText>
          </Column>
        </Row>
        <Button
          tone="school"
          icon="folder-open"
          label={t("import.chooseFile")}
          disabled={!isOnline}
          isLoading={previewing.isPending && isFileSource}
          onPress={pickFile}
        />
      </Card>
      {errorMessage && isFileSource && <Banner tone="danger" message={errorMessage} />}
      <TextField
        multiline
        label={t("import.paste")}
        placeholder={t("import.example")}
        hint={t("import.pasteHint")}
        error={isTooLong ? t("errors.roster_too_large") : !isFileSource && errorMessage}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        inputStyle={styles.input}
        onChangeText={onChangeText}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  input: { height: 200 },
});
