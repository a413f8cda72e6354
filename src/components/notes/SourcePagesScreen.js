import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAdapters } from "../../device/AdapterContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getPageImagePath } from "../../services/notes.service";
import { createStylesHook, useTheme } from "../../theme";
import { AppText } from "../AppText";
import { EmptyState } from "../EmptyState";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { Screen } from "../Screen";
import { useZoom, ZoomableView } from "./ZoomableView";

function PageImage({ uploadId, pageNumber, zoom }) {
  const styles = useStyles();
  const { t } = useTranslation("notes");
  const { colors } = useTheme();
  const { images } = useAdapters();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState("loading");

  if (status === "failed") {
    return (
      <EmptyState
        icon={isOnline ? "image" : "cloud-offline"}
        tone="neutral"
        title={t(isOnline ? "pages.failed" : "common:states.offlineTitle")}
        actionLabel={t("common:retry")}
        actionIcon="refresh"
        onAction={() => setStatus("loading")}
      />
    );
  }
  return (
    <View style={styles.viewer}>
      <ZoomableView zoom={zoom}>
        <images.ApiImage
          path={getPageImagePath(uploadId, pageNumber)}
          accessible
          accessibilityLabel={t("pages.image", { number: pageNumber })}
          contentFit="contain"
          allowDownscaling={false}
          style={styles.image}
          onLoad={() => setStatus("loaded")}
          onError={() => setStatus("failed")}
        />
      </ZoomableView>
      {status === "loading" && (
        <ActivityIndicator
          aria-label={t("common:loading")}
          color={colors.onSolid}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Shows the scans of the pages that `note` cites, starting at `initialPageNumber`. */
export function SourcePagesScreen({ note, initialPageNumber }) {
  const { t } = useTranslation("notes");
  const zoom = useZoom();
  const pageNumbers = [...new Set(note.sections.flatMap(({ sourcePages }) => sourcePages))].sort(
    (left, right) => left - right,
  );
  const [index, setIndex] = useState(Math.max(0, pageNumbers.indexOf(initialPageNumber)));
  const pageNumber = pageNumbers[index];

  function showPage(pageIndex) {
    zoom.resetZoom();
    setIndex(pageIndex);
  }

  return (
    <Screen
      title={t("pages.title")}
      subtitle={note.title}
      backKind="close"
      isScrollable={false}
      actions={
        <IconButton icon="expand" label={t("pages.zoom")} onPress={() => zoom.toggleZoom()} />
      }
      footer={
        <Row justify="space-between">
          <IconButton
            icon="chevron-back"
            label={t("pages.previous")}
            disabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
          <AppText aria-live="polite" variant="label" isTabular>
            {t("pages.chip", { pages: pageNumber, count: 1 })}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t("pages.next")}
            disabled={index >= pageNumbers.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </Row>
      }
    >
      <PageImage key={pageNumber} uploadId={note.uploadId} pageNumber={pageNumber} zoom={zoom} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  image: { flex: 1 },
}));
