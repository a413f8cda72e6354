import { randomUUID } from "expo-crypto";

import { apiClient } from "../../src/services/apiClient";

// Cache Storage stands in for the document directory: it holds blobs and survives a reload.
const openStorage = () => caches.open("bellnote.dev.files");

function downloadBlob(blob, name) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
}

export const fakeFiles = {
  async storeFile({ uri, name, mimeType, size }) {
    const storedName = randomUUID();
    const blob = await (await fetch(uri)).blob();
    await (await openStorage()).put(`/${storedName}`, new Response(blob));
    return { storedName, name, mimeType, size };
  },

  async deleteStoredFile({ storedName }) {
    await (await openStorage()).delete(`/${storedName}`);
  },

  async createFormPart({ uri, storedName, name, mimeType }) {
    const response = await (storedName
      ? (await openStorage()).match(`/${storedName}`)
      : fetch(uri));
    if (!response) return null;
    // React Native percent-encodes file names.
    return new File([await response.blob()], encodeURIComponent(name), { type: mimeType });
  },

  async shareApiFile({ path, name }) {
    downloadBlob((await apiClient.get(path, { responseType: "blob", timeout: 0 })).data, name);
  },

  async shareContent({ content, name, mimeType }) {
    downloadBlob(new Blob([content], { type: mimeType }), name);
  },

  // A browser's picked files are object URLs, which end with the page.
  async deleteTemporaryFiles() {},
};
