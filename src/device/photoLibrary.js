import * as ImagePicker from "expo-image-picker";

export const photoLibrary = {
  /** Opens the system picker, which needs no permission. Resolves to [] when cancelled. */
  async pickImages({ limit = 1 } = {}) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      selectionLimit: limit,
    });
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.fileName ?? asset.uri.split("/").at(-1),
      mimeType: asset.mimeType ?? "image/jpeg",
      size: asset.fileSize,
      width: asset.width,
      height: asset.height,
    }));
  },
};
