import { Image } from "expo-image";
import { useImperativeHandle, useMemo, useState } from "react";

import { useDevSettingsStore } from "../devSettings.store";

const PAGE_SIZE = { width: 1200, height: 1600 };
const SAMPLE_PAGES = [
  [
    "Unit 3. The Water Cycle",
    "Evaporation is the change of liquid water into vapour.",
    "Condensation is the change of vapour into droplets.",
    "Precipitation is water that falls as rain or snow.",
    "The sun supplies the energy that drives the cycle.",
    "Transpiration is the release of vapour from leaves.",
    "Runoff is water that flows over land into rivers.",
  ],
  [
    "Clouds and Humidity",
    "Humidity is the amount of water vapour in the air.",
    "Warm air can hold more vapour than cold air.",
    "The dew point is the temperature where dew forms.",
    "Rising air expands and cools, so clouds appear.",
    "Fog is a cloud that forms close to the ground.",
  ],
];

function drawPage([title, ...lines]) {
  const canvas = Object.assign(document.createElement("canvas"), PAGE_SIZE);
  const context = canvas.getContext("2d");
  context.fillStyle = "#FBF8F1";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = "#1F2937";
  context.font = "64px Pretendard-Bold";
  context.fillText(title, 130, 260);
  context.font = "38px Pretendard-Regular";
  lines.forEach((line, index) => context.fillText(line, 130, 420 + index * 110));
  return canvas.toDataURL("image/jpeg");
}

/** Shows a printed page, and turns to the next one after each picture. */
function Viewfinder({ ref, onReady, style }) {
  const [pictureCount, setPictureCount] = useState(0);
  const uri = useMemo(
    () => drawPage(SAMPLE_PAGES[pictureCount % SAMPLE_PAGES.length]),
    [pictureCount],
  );

  useImperativeHandle(ref, () => ({
    async takePicture() {
      setPictureCount(pictureCount + 1);
      return { uri, ...PAGE_SIZE, name: "photo.jpg", mimeType: "image/jpeg" };
    },
  }));

  return (
    <Image source={uri} accessibilityLabel="" contentFit="contain" onLoad={onReady} style={style} />
  );
}

function usePermission() {
  const isDenied = useDevSettingsStore((settings) => settings.isCameraDenied);
  const permission = {
    granted: !isDenied,
    canAskAgain: false,
    status: isDenied ? "denied" : "granted",
  };
  return [permission, async () => permission];
}

export const fakeCamera = { Viewfinder, usePermission };
