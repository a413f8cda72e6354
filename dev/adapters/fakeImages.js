import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";

import { images } from "../../src/device/images";
import { apiClient } from "../../src/services/apiClient";

/** An `<img>` cannot send the Authorization header, so the image is fetched into an object URL. */
function ApiImage({ path, alt, onError, ...imageProps }) {
  const { data: uri } = useQuery({
    queryKey: ["devImages", path],
    async queryFn({ signal }) {
      try {
        const response = await apiClient.get(path, { responseType: "blob", signal });
        return URL.createObjectURL(response.data);
      } catch (error) {
        if (!signal.aborted) onError?.({ error: error.message });
        throw error;
      }
    },
    staleTime: Infinity,
    meta: { persist: false },
  });

  // In a browser expo-image ignores `alt`, which on a phone is an alias of this prop.
  return <Image source={uri} accessibilityLabel={alt} {...imageProps} />;
}

// Sign-out already clears the query cache, which holds this adapter's images.
export const fakeImages = {
  downscaleImage: images.downscaleImage,
  ApiImage,
  async clearCache() {},
};
