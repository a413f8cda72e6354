import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { isPhoto } from "../../domain/uploadDraft";
import { formatFileSize } from "../../i18n/format";
import { createStylesHook, RADIUS, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Column, Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { Sheet } from "../Sheet";
import { Touchable } from "../Touchable";

function FileSummary({ file, name, onPreview }) {
  const styles = useStyles();
  const { t } = useTranslation("uploads");

  if (isPhoto(file)) {
    return (
      <Touchable
        aria-label={t("files.preview", { name })}
        onPress={onPreview}
        style={styles.summary}
      >
        <Image source={file.uri} accessibilityLabel="" style={styles.thumbnail} />
        <AppText variant="label">{name}</AppText>
      </Touchable>
    );
  }
  return (
    <View style={styles.summary}>
      <View style={[styles.thumbnail, styles.pdfThumbnail]}>
        <Icon name="document-text" size={26} color="exam" />
      </View>
      <Column grow>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        {file.size !== undefined && (
          <AppText variant="caption" color="textSecondary">
            PDF · {formatFileSize(file.size)}
          </AppText>
        )}
      </Column>
    </View>
  );
}

/** The chosen files in page order, with buttons to preview, reorder and remove each. */
export function DraftFileList({ files, onMove, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation("uploads");
  const { height } = useWindowDimensions();
  const [preview, setPreview] = useState(null);

  function renderFile(file, index) {
    const name = isPhoto(file) ? t("files.photo", { number: index + 1 }) : file.name;
    const renderMoveButton = (direction, toIndex) => (
      <IconButton
        isPlain
        icon={`arrow-${direction}`}
        color="textSecondary"
        label={t(`files.move.${direction}`, { name })}
        disabled={toIndex < 0 || toIndex >= files.length}
        onPress={() => onMove(index, toIndex)}
      />
    );

    return (
      <Row key={file.key} wrap justify="flex-end" style={styles.row}>
        <FileSummary
          file={file}
          name={name}
          onPreview={() => setPreview({ name, uri: file.uri })}
        />
        <View style={styles.actions}>
          {files.length > 1 && renderMoveButton("up", index - 1)}
          {files.length > 1 && renderMoveButton("down", index + 1)}
          <IconButton
            isPlain
            icon="trash-outline"
            color="textSecondary"
            label={t("files.remove", { name })}
            onPress={() => onRemove(file.key)}
          />
        </View>
      </Row>
    );
  }

  return (
    <>
      <ListGroup>{files.map(renderFile)}</ListGroup>
      {preview && (
        <Sheet title={preview.name} onClose={() => setPreview(null)}>
          <Image
            source={preview.uri}
            accessibilityLabel={preview.name}
            contentFit="contain"
            style={[styles.preview, { height: height * 0.66 }]}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors, tones, isLargeText }) => ({
  row: { gap: 0, paddingVertical: SPACING.sm, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? "100%" : 130,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  thumbnail: {
    width: 48,
    height: 62,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.border,
  },
  pdfThumbnail: {
    alignItems: "center",
    justifyContent: "center",
    borderColor: tones.exam.border,
    backgroundColor: tones.exam.tint,
  },
  actions: { flexDirection: "row" },
  preview: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
}));
