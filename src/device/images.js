import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { getApiSource } from "../services/apiClient";

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.85;

export const images = {
  /** Re-encodes a picked or captured image at no more than 2,000 px, without EXIF data. */
  async downscaleImage({ uri, name, mimeType, width, height }) {
    // Android encodes transparent pixels as black in a JPEG, which hides black text.
    const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
    image.release();
    context.release();
    return {
      uri: result.uri,
      name: `${name.replace(/\.[^.]*$/, "")}.${format}`,
      mimeType: `image/${format}`,
      width: result.width,
      height: result.height,
    };
  },

  /** An expo-image `Image` whose source is the API resource at `path`. */
  ApiImage({ path, ...imageProps }) {
    return <Image source={getApiSource(path)} {...imageProps} />;
  },

  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
