import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { getApiSource } from "../services/apiClient";

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.85;

export const images = {
  /** Re-encodes a picked or captured image as a JPEG of at most 2,000 px, without EXIF data. */
  async downscaleImage({ uri, name, width, height }) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    context.release();
    return {
      uri: result.uri,
      name: `${name.replace(/\.[^.]*$/, "")}.jpg`,
      mimeType: "image/jpeg",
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
