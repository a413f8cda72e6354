import { CameraView, useCameraPermissions } from "expo-camera";
import { useImperativeHandle, useRef } from "react";

/** `ref.current.takePicture()` resolves to a picked image once `onReady` has fired. */
function Viewfinder({ ref, isTorchOn, onReady, onError, style }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height, name: "photo.jpg", mimeType: "image/jpeg" };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera = { Viewfinder, usePermission: useCameraPermissions };
