import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useAdapters } from "../../device/AdapterContext";
import { isPhoto, MAX_PAGE_COUNT } from "../../domain/uploadDraft";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { showToast } from "../../store/overlay.store";
import { createStylesHook, GUTTER, RADIUS, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { playSelectionHaptic } from "../haptics";
import { IconButton } from "../IconButton";
import { Column, Row } from "../Layout";
import { Touchable } from "../Touchable";
import { CameraPermissionScreen } from "./CameraPermissionScreen";

function CaptureScreen({ files, maxCount, onCapture, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation("uploads");
  const { Viewfinder } = useAdapters().camera;
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFull = files.length >= maxCount;
  const lastPhoto = files.findLast(isPhoto);
  const showCameraError = () => showToast(t("camera.failed"), "error");

  async function capturePage() {
    setIsCapturing(true);
    playSelectionHaptic();
    try {
      await onCapture(await viewfinderRef.current.takePicture());
      AccessibilityInfo.announceForAccessibility(t("files.photo", { number: files.length + 1 }));
    } catch {
      showCameraError();
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <Row justify="space-between" style={styles.bar}>
        <IconButton
          isPlain
          icon="close"
          color="onSolid"
          label={t("common:close")}
          onPress={onClose}
        />
        {maxCount > 1 && (
          <AppText isTabular variant="label" color="onSolid" maxScale={1.5}>
            {files.length} / {maxCount}
          </AppText>
        )}
        <IconButton
          isPlain
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? "flash" : "flash-off"}
          color="onSolid"
          label={t("camera.torch")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <View style={styles.viewport}>
        <Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={showCameraError}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <AppText color="onSolid" align="center" maxScale={1.5} style={styles.hint}>
        {t(isFull ? "errors.too_many_pages" : "camera.hint")}
      </AppText>
      <Row style={styles.controls}>
        <Column grow align="flex-start">
          {lastPhoto && (
            <Image source={lastPhoto.uri} accessibilityLabel="" style={styles.thumbnail} />
          )}
        </Column>
        <Touchable
          aria-label={t("camera.shutter")}
          disabled={!isReady || isCapturing || isFull}
          onPress={capturePage}
          style={styles.shutter}
        >
          <View style={styles.shutterCore} />
        </Touchable>
        <Column grow align="flex-end">
          {lastPhoto && (
            <Button
              isCompact
              tone="notes"
              label={t("common:done")}
              disabled={isCapturing}
              onPress={onClose}
            />
          )}
        </Column>
      </Row>
    </SafeAreaView>
  );
}

/** Takes page after page until it is closed. `files` is the draft that the photos are added to. */
export function PageCamera({ files, maxCount = MAX_PAGE_COUNT, onCapture, onClose }) {
  const [permission, requestPermission] = useAdapters().camera.usePermission();
  useAndroidBack(onClose);

  if (!permission?.granted) {
    return (
      <CameraPermissionScreen
        permission={permission}
        onRequest={requestPermission}
        onClose={onClose}
      />
    );
  }
  return (
    <CaptureScreen files={files} maxCount={maxCount} onCapture={onCapture} onClose={onClose} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewer },
  bar: { padding: SPACING.sm },
  viewport: { flex: 1, overflow: "hidden" },
  hint: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
  controls: { padding: GUTTER, paddingBottom: SPACING.xl },
  thumbnail: {
    width: 48,
    height: 62,
    borderRadius: RADIUS.badge,
    borderWidth: 2,
    borderColor: colors.onSolid,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: 38,
    borderWidth: 4,
    borderColor: colors.onSolid,
  },
  shutterCore: { flex: 1, borderRadius: 30, backgroundColor: colors.onSolid },
}));
