import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

import { getApiSource } from "../services/apiClient";
import { ApiError } from "../services/ApiError";

/**
 * @typedef {{uri: string, name: string, mimeType: string, size?: number}} PickedFile
 * @typedef {{storedName: string, name: string, mimeType: string, size?: number}} StoredFile
 */

// File systems refuse some of these. The others reach java.net.URI unencoded, which throws.
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#[\]^{}`]/g;

const getQueueDirectory = () => new Directory(Paths.document, "queued-files");
const getShareDirectory = () => new Directory(Paths.cache, "shared-files");

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function createShareTarget(name) {
  // The receiving app may read a file after the sheet closes, so the next share deletes it.
  const directory = getShareDirectory();
  deleteIfExists(directory);
  directory.create();
  return new File(directory, name.replace(UNSAFE_FILE_NAME_CHARACTERS, "_"));
}

export const files = {
  /**
   * Copies a picked file out of the cache directory, which the system may purge. The result
   * holds a relative name because the path of the document directory changes on iOS updates.
   * @param {PickedFile} file
   * @returns {Promise<StoredFile>}
   */
  async storeFile({ uri, name, mimeType, size }) {
    const directory = getQueueDirectory();
    directory.create({ idempotent: true });
    const storedName = randomUUID();
    await new File(uri).copy(new File(directory, storedName));
    return { storedName, name, mimeType, size };
  },

  /** @param {StoredFile} file */
  async deleteStoredFile({ storedName }) {
    deleteIfExists(new File(getQueueDirectory(), storedName));
  },

  /**
   * Returns the value to append to a FormData, or null when the file no longer exists.
   * @param {PickedFile | StoredFile} file
   */
  async createFormPart({ uri, storedName, name, mimeType }) {
    const file = storedName ? new File(getQueueDirectory(), storedName) : new File(uri);
    return file.exists ? { uri: file.uri, name, type: mimeType } : null;
  },

  /** Downloads `path` from the API with the session token and opens the share sheet. */
  async shareApiFile({ path, name, mimeType }) {
    const { uri, headers } = getApiSource(path);
    const target = createShareTarget(name);
    try {
      await File.downloadFileAsync(uri, target, { headers });
    } catch (cause) {
      throw new ApiError({ code: "download_failed", message: `GET ${path} failed`, cause });
    }
    await Sharing.shareAsync(target.uri, { mimeType, dialogTitle: name });
  },

  /** Writes `content` (a string or Uint8Array) to a file and opens the share sheet. */
  async shareContent({ content, name, mimeType }) {
    const target = createShareTarget(name);
    target.create();
    target.write(content);
    await Sharing.shareAsync(target.uri, { mimeType, dialogTitle: name });
  },

  /** Deletes picked, captured, downloaded and shared files. Queued files are not affected. */
  async deleteTemporaryFiles() {
    for (const name of [
      "shared-files",
      "Camera",
      "DocumentPicker",
      "ImageManipulator",
      "ImagePicker",
    ]) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
};
