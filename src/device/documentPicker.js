import * as DocumentPicker from "expo-document-picker";

export const documentPicker = {
  /** Resolves to [] when cancelled. */
  async pickDocuments({ mimeTypes = ["*/*"], multiple = false } = {}) {
    const { assets } = await DocumentPicker.getDocumentAsync({ type: mimeTypes, multiple });
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      // iOS reports Hangul file names in decomposed form.
      name: asset.name.normalize("NFC"),
      mimeType: asset.mimeType || "application/octet-stream",
      size: asset.size,
    }));
  },
};
